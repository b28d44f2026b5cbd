import { tidyDigits } from '../typedText';
import type { Report } from './report';

export const MAX_CLAIMED_KM = 5_000_000;
export const MAX_CLAIMED_HAND = 30;

export type ClaimCheck =
  | { verdict: 'fits'; recorded: number }
  | { verdict: 'contradicts'; recorded: number; difference: number }
  | { verdict: 'unknown'; reason: 'notLoaded' | 'notRecorded' | 'usedImport' };

const KM_UNIT = / ?(ק["״']*מ|km)\.?$/i;
const WHOLE_NUMBER = /^(\d+|\d{1,3}([ ,.']\d{3})+)$/;
const THOUSANDS = /^(\d+(?:\.\d)?) ?(?:אלף|k)$/i;

/** Reads `85000`, `85,000`, `85 000 ק"מ` and `85 אלף` alike. Null for anything else. */
export function parseClaimedKm(text: string): number | null {
  const amount = tidyDigits(text).replace(KM_UNIT, '');
  const thousands = THOUSANDS.exec(amount)?.[1];
  if (!thousands && !WHOLE_NUMBER.test(amount)) return null;
  const km = thousands ? Math.round(Number(thousands) * 1000) : Number(amount.replace(/\D/g, ''));
  return km <= MAX_CLAIMED_KM ? km : null;
}

export function parseClaimedHand(text: string): number | null {
  const hand = Number(/^(?:יד ?)?(\d+)$/.exec(tidyDigits(text))?.[1]);
  return hand >= 1 && hand <= MAX_CLAIMED_HAND ? hand : null;
}

export function checkClaimedKm(report: Report, km: number): ClaimCheck {
  if (report.sections.odometer !== 'loaded') return { verdict: 'unknown', reason: 'notLoaded' };
  return compare(km, report.lastTestOdometerKm);
}

export function checkClaimedHand(report: Report, hand: number): ClaimCheck {
  if (report.backgrounds.includes('usedImport')) {
    return { verdict: 'unknown', reason: 'usedImport' };
  }
  // The details say whether this is a used import, whose owners abroad are not recorded.
  const { ownership, details } = report.sections;
  if (ownership !== 'loaded' || details !== 'loaded') {
    return { verdict: 'unknown', reason: 'notLoaded' };
  }
  return compare(hand, report.ownerCount);
}

/** Kilometres and owners only grow, so only a claim below the record contradicts it. */
function compare(claimed: number, recorded: number | null): ClaimCheck {
  if (!recorded) return { verdict: 'unknown', reason: 'notRecorded' };
  if (claimed >= recorded) return { verdict: 'fits', recorded };
  return { verdict: 'contradicts', recorded, difference: recorded - claimed };
}
