import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { VEHICLE_ICONS } from '../../components/Icon';
import { LinkRow, RowGroup } from '../../components/RowGroup';
import type { RegistrySeries } from '../../domain/plate';
import { makeAndModel } from '../../domain/report/record';
import { joinFacts } from '../../i18n/format';
import type { Match } from '../../services/lookup/outcome';

interface MatchChooserProps {
  matches: Match[];
  onChoose(series: RegistrySeries): void;
}

export function MatchChooser({ matches, onChoose }: MatchChooserProps) {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="title">
        {t('report.chooseTitle')}
      </AppText>
      <AppText tone="muted">{t('report.chooseBody')}</AppText>
      <RowGroup>
        {matches.map(({ report }) => (
          <LinkRow
            key={report.series}
            icon={VEHICLE_ICONS[report.kind]}
            title={makeAndModel(report) || report.plate}
            detail={joinFacts(t(`vehicleKind.${report.kind}`), report.typeName, report.year)}
            onPress={() => onChoose(report.series)}
          />
        ))}
      </RowGroup>
    </>
  );
}
