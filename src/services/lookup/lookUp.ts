import { completeFindings } from './completeFindings';
import { outcomeOf, type Answer, type LookupOutcome } from './outcome';
import { createPartLoaders } from './partLoaders';
import { isFresh, type ReportCache } from './reportCache';
import { createVehicleSearch } from './vehicleSearch';
import type { Registry } from '../../api/client';
import { possibleSeries, type RegistrySeries } from '../../domain/plate';
import type { Findings } from '../../domain/report/findings';

export interface LookupTarget {
  plate: string;
  /** Left out when it is not known whether the number is a vehicle's or a machine's. */
  series?: RegistrySeries;
}

interface LookupOptions {
  cache?: ReportCache;
  /** Asks the registry even when the cache holds a fresh copy. */
  refetch?: boolean;
  onProgress?: (outcome: LookupOutcome) => void;
}

/** Never rejects: a failure is an outcome. Progress is reported as each table answers. */
export async function lookUp(
  registry: Registry,
  { plate, series }: LookupTarget,
  { cache, refetch = false, onProgress }: LookupOptions = {},
): Promise<LookupOutcome> {
  const startedAt = new Date().toISOString();
  const search = createVehicleSearch(registry, plate);
  const seriesToAsk = series ? [series] : possibleSeries(plate);
  const answers = new Map<RegistrySeries, Answer>(
    seriesToAsk.map((asked) => [asked, { status: 'searching' }]),
  );
  /** What the registry itself has just said. Null is a sure miss. */
  const learned = new Map<RegistrySeries, Findings | null>();

  function publish(asked: RegistrySeries, answer: Answer) {
    answers.set(asked, answer);
    onProgress?.(outcomeOf(answers));
  }

  async function identify(asked: RegistrySeries): Promise<Answer> {
    const saved = await cache?.read(asked, plate);
    if (saved && !refetch && isFresh(saved)) {
      return saved.findings
        ? { status: 'found', findings: saved.findings, source: 'cache' }
        : { status: 'notFound' };
    }
    try {
      const record = await search.find(asked);
      const findings = record && { fetchedAt: startedAt, record, parts: {}, failed: [] };
      learned.set(asked, findings);
      return findings ? { status: 'found', findings, source: 'registry' } : { status: 'notFound' };
    } catch {
      if (saved?.findings) return { status: 'found', findings: saved.findings, source: 'fallback' };
      // A saved miss makes way for the saved report of the other series.
      return { status: saved && !series ? 'notFound' : 'failed' };
    }
  }

  async function ask(asked: RegistrySeries) {
    const answer = await identify(asked);
    if (answer.status !== 'found' || answer.source === 'fallback') return publish(asked, answer);
    const isWholeFromCache = answer.source === 'cache' && answer.findings.failed.length === 0;
    if (isWholeFromCache) return publish(asked, answer);
    const loaders = createPartLoaders(registry, search, answer.findings.record);
    await completeFindings(answer.findings, loaders, (findings) => {
      learned.set(asked, findings);
      publish(asked, { ...answer, findings });
    });
  }

  await Promise.all(seriesToAsk.map(ask));
  const outcome = outcomeOf(answers);

  // A miss is kept only beside a hit in the other series, so that reopening that costs no request.
  if (outcome.status === 'found') {
    for (const [asked, findings] of learned) {
      await cache?.write(asked, plate, { checkedAt: findings?.fetchedAt ?? startedAt, findings });
    }
  }
  return outcome;
}
