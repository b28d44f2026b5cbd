import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAppCore, useServices } from './useAppCore';
import { lookUp, type LookupTarget } from '../services/lookup/lookUp';
import type { LookupOutcome } from '../services/lookup/outcome';

const SEARCHING: LookupOutcome = { status: 'searching', matches: [], isEquipmentUnchecked: false };

/** The outcome fills in as each table answers. */
export function useLookup(target: LookupTarget) {
  const { registry } = useServices();
  const { reportCache } = useAppCore();
  const client = useQueryClient();

  const lookupQuery = ({ refetch }: { refetch: boolean }) =>
    queryOptions({
      queryKey: ['lookup', target],
      queryFn: ({ queryKey, signal }) =>
        lookUp(registry, target, {
          cache: reportCache,
          refetch,
          onProgress(outcome) {
            // A lookup that was left or overtaken runs on to fill the cache, but shows nothing.
            if (signal.aborted || outcome.status !== 'found') return;
            // During a refresh, a vehicle must not stand in for the machine that shares its number.
            const shown = client.getQueryData<LookupOutcome>(queryKey) ?? SEARCHING;
            if (outcome.matches.length < shown.matches.length) return;
            client.setQueryData(queryKey, outcome);
          },
        }),
    });
  const query = useQuery(lookupQuery({ refetch: false }));

  return {
    outcome: query.data ?? SEARCHING,

    /** Asks again for what failed. */
    async retry() {
      // What did load reaches the cache only when the running lookup ends.
      if (query.isFetching) await query.refetch({ cancelRefetch: false });
      await query.refetch();
    },

    /** Asks again for everything. */
    async refresh() {
      const fresh = lookupQuery({ refetch: true });
      await client.cancelQueries(fresh);
      // A lookup never rejects, so this can only be a cancellation.
      await client.query(fresh).catch(() => {});
    },
  };
}
