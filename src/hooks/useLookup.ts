import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAppCore } from './useAppCore';
import { lookUp, type LookupTarget } from '../services/lookup/lookUp';
import type { LookupOutcome } from '../services/lookup/outcome';
import type { AppCore } from '../store/appCore';

const SEARCHING: LookupOutcome = { status: 'searching', matches: [], isEquipmentUnchecked: false };

function lookupQuery(core: AppCore, target: LookupTarget, { refetch }: { refetch: boolean }) {
  return queryOptions({
    queryKey: ['lookup', target],
    queryFn: ({ client, queryKey, signal }) =>
      lookUp(core.services.registry, target, {
        cache: core.reportCache,
        refetch,
        onProgress(outcome) {
          // A lookup that was left or overtaken runs on to fill the cache, but shows nothing.
          if (!signal.aborted && outcome.status === 'found') client.setQueryData(queryKey, outcome);
        },
      }),
  });
}

/** The outcome fills in as each table answers. */
export function useLookup(target: LookupTarget) {
  const core = useAppCore();
  const client = useQueryClient();
  const query = useQuery(lookupQuery(core, target, { refetch: false }));

  return {
    outcome: query.data ?? SEARCHING,

    /** Asks again for what failed. */
    async retry() {
      await query.refetch();
    },

    /** Asks again for everything. */
    async refresh() {
      const fresh = lookupQuery(core, target, { refetch: true });
      await client.cancelQueries(fresh);
      // A lookup never rejects, so this can only be a cancellation.
      await client.query(fresh).catch(() => {});
    },
  };
}
