import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { findByNumber } from '../../domain/garage/vehicle';
import { draftFromReport } from '../../domain/garage/vehicleDraft';
import type { Report } from '../../domain/report/report';
import { useAppCore, useServices } from '../../hooks/useAppCore';
import { useVehicleActions, useVehicles } from '../../hooks/useVehicles';
import { themedStyles } from '../../theme/theme';
import { FIXED_AREA_MAX_SCALE, SPACE } from '../../theme/tokens';
import { useAppNavigation } from '../routes';

interface ReportFooterProps {
  report: Report;
  isSharing: boolean;
  onShare(): void;
}

export function ReportFooter({ report, isSharing, onShare }: ReportFooterProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { device } = useServices();
  const { syncVehicle } = useAppCore();
  const { save } = useVehicleActions();
  const tracked = findByNumber(useVehicles(), report);

  const open = (vehicleId: string) => navigation.navigate('Vehicle', { vehicleId }, { pop: true });

  async function track() {
    const id = device.newId();
    if (!(await save(id, draftFromReport(report)))) return;
    const { validity, recalls } = report.sections;
    if (validity !== 'loaded' || recalls !== 'loaded') void syncVehicle(id);
    open(id);
  }

  const mainAction = tracked
    ? { icon: 'check', label: t('report.tracked'), onPress: () => open(tracked.id) }
    : { icon: 'plus', label: t('report.track'), onPress: track };

  return (
    <SafeAreaView edges={['bottom']} style={styles.footer}>
      <Row>
        <Button {...mainAction} grow maxTextScale={FIXED_AREA_MAX_SCALE} />
        <Button
          variant="secondary"
          icon="share-alt"
          label={t('report.share')}
          isBusy={isSharing}
          onPress={onShare}
          maxTextScale={FIXED_AREA_MAX_SCALE}
        />
      </Row>
      <AppText
        variant="finePrint"
        tone="muted"
        centred
        maxFontSizeMultiplier={FIXED_AREA_MAX_SCALE}
      >
        {t('app.disclaimer')}
      </AppText>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
