import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ClaimVerdict } from './ClaimVerdict';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { LinkRow, RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import type { Report } from '../../domain/report/report';
import {
  checkClaimedHand,
  checkClaimedKm,
  MAX_CLAIMED_HAND,
  MAX_CLAIMED_KM,
  parseClaimedHand,
  parseClaimedKm,
} from '../../domain/report/sellerClaims';
import { formatNumber } from '../../i18n/format';

export function SellerClaims({ report }: { report: Report }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <LinkRow
          icon="comment-dots"
          title={t('claims.title')}
          detail={t('claims.invitation')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <ClaimsSheet report={report} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The claims live in this sheet's state alone, and go when it closes. */
function ClaimsSheet({ report, onClose }: { report: Report; onClose(): void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({ km: '', hand: '' });
  // Answers wait for the button, or a half-typed number would accuse the seller.
  const [isAnswered, setIsAnswered] = useState(false);

  function change(changes: Partial<typeof typed>) {
    setIsAnswered(false);
    setTyped({ ...typed, ...changes });
  }

  function compare() {
    Keyboard.dismiss();
    setIsAnswered(true);
  }

  const km = parseClaimedKm(typed.km);
  const hand = parseClaimedHand(typed.hand);
  const asksHand = isAnswered && typed.hand.trim() !== '';
  const asksKm = isAnswered && (typed.km.trim() !== '' || !asksHand);

  return (
    <Sheet title={t('claims.title')} onClose={onClose}>
      <AppText variant="caption" tone="muted">
        {t('claims.intro')}
      </AppText>
      <TextField
        label={t('claims.kmLabel')}
        inputMode="numeric"
        value={typed.km}
        onChangeText={(text) => change({ km: text })}
        error={
          asksKm && km === null
            ? t('claims.kmProblem', { max: formatNumber(MAX_CLAIMED_KM) })
            : undefined
        }
      />
      {asksKm && km !== null && <ClaimVerdict subject="km" check={checkClaimedKm(report, km)} />}
      <TextField
        label={t('claims.handLabel')}
        inputMode="numeric"
        value={typed.hand}
        onChangeText={(text) => change({ hand: text })}
        error={
          asksHand && hand === null
            ? t('claims.handProblem', { max: formatNumber(MAX_CLAIMED_HAND) })
            : undefined
        }
      />
      {asksHand && hand !== null && (
        <ClaimVerdict subject="hand" check={checkClaimedHand(report, hand)} />
      )}
      <Button label={t('claims.compare')} onPress={compare} />
    </Sheet>
  );
}
