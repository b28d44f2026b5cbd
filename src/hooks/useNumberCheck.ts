import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from './useAppCore';
import type { Series } from '../domain/plate';
import { checkNumber } from '../services/lookup/checkNumber';

/** Asks the registry about a number that is being added. No table holds boats. */
export function useNumberCheck(plate: string | null, series: Series) {
  const { registry } = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['numberCheck', series, plate],
    queryFn:
      plate === null || series === 'boat' ? skipToken : () => checkNumber(registry, plate, series),
  });
  return { check: data, isChecking: isFetching, checkAgain: () => refetch() };
}
