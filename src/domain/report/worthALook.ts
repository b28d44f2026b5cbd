import type { IsoDate } from '../calendar';
import { mostOwnersWithin } from './ownership';
import type { Report } from './report';

const QUICK_TURNOVER = { owners: 3, months: 24 };

/** The sections that the facts below are read from. */
const SOURCE_SECTIONS = ['validity', 'recalls', 'ownership', 'changes', 'details'] as const;

/** Facts only. An empty list is no verdict: see `uncheckedSections`. */
export function notableFacts(report: Report, today: IsoDate) {
  const { backgrounds, ownerships, currentOwnerType, registrationValidUntil } = report;
  const wasUsedFor = (use: 'leasing' | 'rental') =>
    backgrounds.includes(use) ||
    currentOwnerType === use ||
    ownerships.some(({ type }) => type === use);

  const checks = [
    ['licenceExpired', registrationValidUntil !== null && registrationValidUntil < today],
    ['openRecall', report.recalls.length > 0],
    ['leasing', wasUsedFor('leasing')],
    ['rental', wasUsedFor('rental')],
    ['taxi', backgrounds.includes('taxi')],
    ['drivingSchool', backgrounds.includes('drivingSchool')],
    ['personalImport', backgrounds.includes('personalImport')],
    ['colourChanged', report.modifications.includes('colour')],
    ['quickTurnover', mostOwnersWithin(QUICK_TURNOVER.months, ownerships) >= QUICK_TURNOVER.owners],
    ['atDealer', currentOwnerType === 'dealer'],
  ] as const;
  return checks.filter(([, holds]) => holds).map(([fact]) => fact);
}

export function uncheckedSections({ sections }: Report) {
  return SOURCE_SECTIONS.filter((name) => sections[name] === 'failed');
}
