import { liveRegistry } from './liveRegistry';
import { parsePlate, PLATE_LENGTH, type PlateProblem } from '../src/domain/plate';
import { anySectionIs } from '../src/domain/report/sections';
import { lookUp } from '../src/services/lookup/lookUp';

const EXIT_NOT_FOUND = 1;
const EXIT_FAILED = 2;

const { min, max } = PLATE_LENGTH.road;
const PROBLEMS: Record<PlateProblem, string> = {
  empty: 'Usage: npm run lookup -- NUMBER',
  notDigits: 'A licence number holds digits only.',
  tooShort: `Too few digits: a licence number has ${min} to ${max}.`,
  tooLong: `Too many digits: a licence number has ${min} to ${max}.`,
};

function fail(exitCode: number, message: string) {
  console.error(message);
  process.exitCode = exitCode;
}

async function printReport(typed: string) {
  const parsed = parsePlate(typed, 'road');
  if (!parsed.ok) return fail(EXIT_FAILED, PROBLEMS[parsed.problem]);

  const { status, matches, isEquipmentUnchecked } = await lookUp(liveRegistry, {
    plate: parsed.plate,
  });
  if (status === 'notFound') {
    return fail(EXIT_NOT_FOUND, 'No vehicle with this number in the registries.');
  }
  if (status !== 'found') {
    return fail(EXIT_FAILED, 'The registry did not answer, or is being reloaded.');
  }

  const reports = matches.map(({ report }) => report);
  console.log(JSON.stringify(reports.length === 1 ? reports[0] : reports, null, 2));

  if (isEquipmentUnchecked) fail(EXIT_FAILED, 'The equipment table could not be checked.');
  if (reports.some(({ sections }) => anySectionIs('failed', sections))) {
    fail(EXIT_FAILED, 'Part of the report could not be loaded: see "sections".');
  }
}

void printReport(process.argv.slice(2).join(' '));
