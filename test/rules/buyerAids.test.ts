import { carRows, recallRow } from '../../dev/registry/rows';
import {
  checkClaimedHand,
  checkClaimedKm,
  parseClaimedHand,
  parseClaimedKm,
} from '../../src/domain/report/sellerClaims';
import { notableFacts } from '../../src/domain/report/worthALook';
import { carReport, PLATE, reportOf } from '../support/reports';
import { TODAY } from '../support/vehicles';

const privateOwners = (...months) => months.map((month) => [month, 'פרטי']);

describe('worth a look', () => {
  test.each([
    ['a quiet record', {}, []],
    ['a licence that ends today', { vehicle: { tokef_dt: TODAY } }, []],
    ['a licence that ended yesterday', { vehicle: { tokef_dt: '2027-01-06' } }, ['licenceExpired']],
    [
      'a leasing owner',
      {
        owners: [
          [202103, 'החכר'],
          [202403, 'פרטי'],
        ],
      },
      ['leasing'],
    ],
    ['a rental origin', { history: { mkoriut_nm: 'השכרה' } }, ['rental']],
    ['a taxi origin', { history: { mkoriut_nm: 'מונית' } }, ['taxi']],
    ['a driving school origin', { history: { mkoriut_nm: 'ביס לנהיגה"' } }, ['drivingSchool']],
    ['an import', { history: { mkoriut_nm: 'יבוא אישי-חדש' } }, ['personalImport']],
    ['a repaint', { history: { shnui_zeva_ind: 1 } }, ['colourChanged']],
    [
      'three owners in 24 months',
      { owners: privateOwners(202103, 202201, 202303) },
      ['quickTurnover'],
    ],
    ['three owners in 25 months', { owners: privateOwners(202103, 202201, 202304) }, []],
    [
      'two owners and a dealer',
      { owners: [...privateOwners(202103, 202202), [202201, 'סוחר']] },
      [],
    ],
    ['a dealer now', { vehicle: { baalut: 'סוחר' } }, ['atDealer']],
  ])('%s', async (_, details, facts) => {
    expect(notableFacts(await carReport(details), TODAY)).toEqual(facts);
  });

  test('an open recall', async () => {
    const report = await reportOf([...carRows(PLATE), recallRow(PLATE, 1)]);
    expect(notableFacts(report, TODAY)).toEqual(['openRecall']);
  });
});

describe('claimed kilometres', () => {
  test.each(['85000', '85,000', '85 000', '85.000', '\u200f85\u202f000 ק"מ', '85 אלף', '85K km'])(
    '%p are 85,000',
    (text) => {
      expect(parseClaimedKm(text)).toBe(85_000);
    },
  );

  test.each(['', '85.5', '8,50', '-5', 'הרבה', '5000001'])('%p are not a number', (text) => {
    expect(parseClaimedKm(text)).toBeNull();
  });

  test.each([
    [68_420, { verdict: 'fits', recorded: 68_420 }],
    [75_000, { verdict: 'fits', recorded: 68_420 }],
    [68_000, { verdict: 'contradicts', recorded: 68_420, difference: 420 }],
  ])('%i against the record give %j', async (km, check) => {
    expect(checkClaimedKm(await carReport(), km)).toEqual(check);
  });

  test('cannot be checked with no reading', async () => {
    expect(checkClaimedKm(await carReport({ history: null }), 1)).toEqual({
      verdict: 'unknown',
      reason: 'notRecorded',
    });
  });
});

describe('a claimed hand', () => {
  test.each([
    ['2', 2],
    ['יד 02', 2],
    ['0', null],
    ['1.5', null],
  ])('%p is %p', (text, hand) => {
    expect(parseClaimedHand(text)).toBe(hand);
  });

  test.each([
    [
      'below the owners',
      { owners: privateOwners(202103, 202201, 202303) },
      { verdict: 'contradicts', difference: 2 },
    ],
    [
      'equal to the owners, dealers aside',
      {
        owners: [
          [202103, 'פרטי'],
          [202201, 'סוחר'],
        ],
      },
      { verdict: 'fits' },
    ],
    ['of a car with only dealer rows', { owners: [[202103, 'סוחר']] }, { verdict: 'unknown' }],
    ['of a used import', { history: { mkoriut_nm: 'יבוא אישי-משומש' } }, { reason: 'usedImport' }],
  ])('%s', async (_, details, check) => {
    expect(checkClaimedHand(await carReport(details), 1)).toMatchObject(check);
  });
});
