import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout';
import { Plate } from '../../components/plate/Plate';
import { Touchable } from '../../components/Touchable';
import { formatPlate } from '../../domain/plate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PlateScan } from '../../hooks/usePlateScan';

interface ScanStatusProps {
  scan: PlateScan;
  onPlate(plate: string): void;
}

/** What the scan is doing, or the readings that it offers for a tap. */
export function ScanStatus({ scan: { phase, offers }, onPlate }: ScanStatusProps) {
  const { t } = useTranslation();
  useAnnouncement(t(offers.length > 0 ? 'scan.tapOffer' : `scan.${phase}`));
  return (
    <Column gap="sm" style={styles.status}>
      <AppText variant="heading" centred>
        {t(`scan.${phase}`)}
      </AppText>
      {offers.length > 0 && <AppText centred>{t('scan.tapOffer')}</AppText>}
      {offers.map((plate) => (
        <Touchable
          key={plate}
          label={`${t('plate.label.road')} ${formatPlate(plate, 'road')}`}
          onPress={() => onPlate(plate)}
        >
          <Plate plate={plate} series="road" size="large" />
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center' } });
