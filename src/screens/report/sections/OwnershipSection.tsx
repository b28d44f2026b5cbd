import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Headline, Note } from './facts';
import { Section } from './Section';
import { AppText } from '../../../components/AppText';
import { Dot } from '../../../components/Bullet';
import { Column, Row } from '../../../components/layout';
import { isOwner, type Ownership } from '../../../domain/report/ownership';
import type { Report } from '../../../domain/report/report';
import { formatDate, formatHand } from '../../../i18n/format';
import { themedStyles } from '../../../theme/theme';
import { SPACE } from '../../../theme/tokens';

const DOT_SIZE = 10;
const RAIL_WIDTH = 2;

export function OwnershipSection({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { ownerCount, dealerStops, ownerships } = report;
  const isUsedImport = report.backgrounds.includes('usedImport');
  return (
    <Section report={report} name="ownership" icon="users" lines={2}>
      {ownerCount === null ? (
        <Headline value={null} />
      ) : (
        <>
          <Count owners={ownerCount} dealerStops={dealerStops ?? 0} isUsedImport={isUsedImport} />
          <Timeline ownerships={ownerships} />
          {isUsedImport && <Note text={t('claims.unknown.usedImport')} />}
        </>
      )}
    </Section>
  );
}

interface CountProps {
  owners: number;
  dealerStops: number;
  isUsedImport: boolean;
}

function Count({ owners, dealerStops, isUsedImport }: CountProps) {
  const { t } = useTranslation();
  if (owners === 0) return <Headline value={t('ownership.dealersOnly')} />;
  const hand = formatHand(owners);
  return (
    <Column>
      <Headline value={isUsedImport ? t('ownership.inIsrael', { hand }) : hand} />
      {dealerStops > 0 && (
        <Note
          text={t('ownership.withDealers', {
            owners: t('ownership.owners', { count: owners }),
            stops: t('ownership.dealerStops', { count: dealerStops }),
          })}
        />
      )}
    </Column>
  );
}

function Timeline({ ownerships }: { ownerships: Ownership[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md">
      <View style={styles.rail} />
      {ownerships.map((ownership, index) => {
        const { type, startDate } = ownership;
        const counts = isOwner(ownership);
        return (
          <Row key={index} accessible gap="md">
            <Dot tone={counts ? 'accent' : 'muted'} size={DOT_SIZE} />
            <Row fill spread wrap>
              <AppText variant={counts ? 'strong' : 'body'} tone={counts ? undefined : 'muted'}>
                {t(`ownership.type.${type}`)}
              </AppText>
              <AppText tone="muted">
                {startDate
                  ? t('ownership.since', { month: formatDate(startDate) })
                  : t('report.notRecorded')}
              </AppText>
            </Row>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: {
    position: 'absolute',
    top: SPACE.md,
    bottom: SPACE.md,
    start: (DOT_SIZE - RAIL_WIDTH) / 2,
    width: RAIL_WIDTH,
    backgroundColor: colors.hairline,
  },
}));
