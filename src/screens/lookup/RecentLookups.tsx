import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Plate } from '../../components/plate/Plate';
import { LinkRow, RowGroup } from '../../components/RowGroup';
import { formatPlate } from '../../domain/plate';
import { useHistory } from '../../hooks/useHistory';
import { formatDayOf } from '../formatDayOf';
import { useAppNavigation } from '../routes';

export function RecentLookups() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { entries } = useHistory();

  if (entries.length === 0) {
    return <EmptyState icon="search" title={t('lookup.emptyTitle')} body={t('lookup.emptyBody')} />;
  }
  return (
    <RowGroup title={t('lookup.recent')}>
      {entries.map(({ plate, series, label, viewedAt }) => (
        <LinkRow
          key={series + plate}
          title={label || t(`plate.label.${series}`)}
          detail={formatDayOf(viewedAt)}
          end={{ view: <Plate plate={plate} series={series} />, label: formatPlate(plate, series) }}
          onPress={() => navigation.navigate('Report', { plate, series })}
        />
      ))}
    </RowGroup>
  );
}
