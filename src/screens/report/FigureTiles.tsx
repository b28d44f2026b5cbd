import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Skeleton } from './Skeleton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout';
import type { Report } from '../../domain/report/report';
import type { SectionStatus } from '../../domain/report/sections';
import { useCountdown } from '../../hooks/useCountdown';
import { formatNumber } from '../../i18n/format';
import type { Tone } from '../../theme/colors';
import { SPACE, TYPE } from '../../theme/tokens';

/** Wide enough for six digits at the normal text size. */
const TILE_WIDTH = 88;

export function FigureTiles({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { sections, lastTestOdometerKm: km, ownerCount } = report;
  const hand = ownerCount === 0 ? t('ownership.type.dealer') : ownerCount?.toString();
  return (
    <Row wrap style={styles.tiles}>
      <Tile
        status={sections.odometer}
        label={t('tile.km')}
        figure={km ? formatNumber(km) : undefined}
      />
      <Tile
        status={sections.ownership}
        label={t(report.backgrounds.includes('usedImport') ? 'tile.handInIsrael' : 'tile.hand')}
        figure={hand}
      />
      <ValidityTile report={report} />
    </Row>
  );
}

function ValidityTile({ report }: { report: Report }) {
  const { t } = useTranslation();
  const countdownTo = useCountdown();
  const status = report.sections.validity;
  if (!report.registrationValidUntil) return <Tile status={status} label={t('tile.validity')} />;

  const { days, tone } = countdownTo(report.registrationValidUntil);
  if (days < 0) {
    return (
      <Tile status={status} label={t('tile.validity')} figure={t('tile.expired')} tone={tone} />
    );
  }
  return (
    <Tile status={status} label={t('tile.daysLeft')} figure={formatNumber(days)} tone={tone} />
  );
}

interface TileProps {
  status: SectionStatus;
  label: string;
  figure?: string;
  tone?: Tone;
}

function Tile({ status, label, figure, tone }: TileProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Card accessible style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}>
      {status === 'loading' && <Skeleton lines={1} />}
      {status === 'failed' && (
        <AppText tone="warning" style={styles.missing}>
          {t('tile.notLoaded')}
        </AppText>
      )}
      {status === 'loaded' && !figure && (
        <AppText tone="muted" style={styles.missing}>
          {t('tile.notRecorded')}
        </AppText>
      )}
      {status === 'loaded' && figure && (
        <AppText variant="title" tone={tone}>
          {figure}
        </AppText>
      )}
      <AppText variant="caption" tone="muted" centred>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  missing: { lineHeight: TYPE.title.lineHeight },
});
