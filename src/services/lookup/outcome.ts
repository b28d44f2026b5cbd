import type { RegistrySeries } from '../../domain/plate';
import type { Findings } from '../../domain/report/findings';
import { buildReport, type Report } from '../../domain/report/report';

/** `fallback` is a saved copy that is shown because the registry did not answer. */
type ReportSource = 'registry' | 'cache' | 'fallback';

/** What one series of numbers has said so far. */
export type Answer =
  | { status: 'searching' | 'notFound' | 'failed' }
  | { status: 'found'; findings: Findings; source: ReportSource };

export interface Match {
  report: Report;
  source: ReportSource;
}

export interface LookupOutcome {
  status: Answer['status'];
  /** Two when the number is both a vehicle and a machine. */
  matches: Match[];
  /** A vehicle was found, but whether a machine has the same number could not be checked. */
  isEquipmentUnchecked: boolean;
}

/** The first series that is not a sure miss decides: a machine never hides an unchecked vehicle. */
export function outcomeOf(answersInOrder: Map<RegistrySeries, Answer>): LookupOutcome {
  const answers = [...answersInOrder.values()];
  const status = answers.find((answer) => answer.status !== 'notFound')?.status ?? 'notFound';
  if (status !== 'found') return { status, matches: [], isEquipmentUnchecked: false };
  return {
    status,
    matches: answers
      .filter((answer) => answer.status === 'found')
      .map(({ findings, source }) => ({ report: buildReport(findings), source })),
    isEquipmentUnchecked: answersInOrder.get('equipment')?.status === 'failed',
  };
}
