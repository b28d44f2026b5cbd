import { carRows, recallNoticeRow, recallRow } from '../../dev/registry/rows';
import { carReport, PLATE, reportOf } from '../support/reports';

const key = { mispar_rechev: PLATE };

describe('odometer', () => {
  test("is dated by the vehicle's last test", async () => {
    expect(await carReport()).toMatchObject({
      lastTestOdometerKm: 68_420,
      lastTestDate: '2026-03-10',
    });
  });

  test('of zero is not recorded', async () => {
    const report = await carReport({ history: { kilometer_test_aharon: 0 } });
    expect(report.lastTestOdometerKm).toBeNull();
  });

  test('is hidden on a new car, whose "last test" is its registration', async () => {
    const report = await carReport({ history: { rishum_rishon_dt: '2026-02-20' } });
    expect(report).toMatchObject({
      awaitsFirstTest: true,
      lastTestOdometerKm: null,
      lastTestDate: null,
    });
  });

  test('is shown on a used import that was tested at registration', async () => {
    const report = await carReport({
      history: { rishum_rishon_dt: '2026-02-20', mkoriut_nm: 'יבוא אישי-משומש' },
    });
    expect(report.lastTestOdometerKm).toBe(68_420);
  });
});

describe('kilometres a year', () => {
  test('run from first registration to the last test', async () => {
    const report = await carReport({
      history: { rishum_rishon_dt: '2024-03-10', kilometer_test_aharon: 30_000 },
    });
    expect(report.kmPerYear).toBe(15_000);
  });

  test.each([
    ['a span under a year', { rishum_rishon_dt: '2025-03-11' }],
    ['a used import', { mkoriut_nm: 'יבוא אישי-משומש' }],
  ])('are left out for %s', async (_, history) => {
    expect((await carReport({ history })).kmPerYear).toBeNull();
  });
});

describe('ownership', () => {
  const typesOf = (report) => report.ownerships.map(({ type }) => type);

  test('counts owners and dealer stops apart, and keeps equal rows', async () => {
    const report = await carReport({
      owners: [
        [202103, 'פרטי'],
        [202103, 'פרטי'],
        [202201, 'סוחר'],
      ],
    });
    expect(report).toMatchObject({ ownerCount: 2, dealerStops: 1 });
  });

  test('puts a dealer before the buyer of the same month', async () => {
    const report = await carReport({
      owners: [
        [202305, 'פרטי'],
        [202201, 'חברה'],
        [202201, 'סוחר'],
        [202103, 'החכר'],
      ],
    });
    expect(typesOf(report)).toEqual(['leasing', 'dealer', 'company', 'private']);
  });

  test('ends with the dealer who holds the car now', async () => {
    const report = await carReport({
      vehicle: { baalut: 'סוחר' },
      owners: [
        [202201, 'סוחר'],
        [202201, 'פרטי'],
      ],
    });
    expect(typesOf(report)).toEqual(['private', 'dealer']);
  });

  test('with no rows is unknown, never zero', async () => {
    expect((await carReport({ owners: [] })).ownerCount).toBeNull();
  });
});

describe('changes', () => {
  test('a repaint is not a structural change', async () => {
    const report = await carReport({ history: { shinui_mivne_ind: 1, shnui_zeva_ind: 1 } });
    expect(report.modifications).toEqual(['colour']);
  });

  test('a structural change shows when it stands alone', async () => {
    const report = await carReport({ history: { shinui_mivne_ind: 1 } });
    expect(report.modifications).toEqual(['structure']);
  });

  test.each([
    ['אין וו גרירה', []],
    ['וו גרירה נשלף', ['towHook']],
  ])('"%s" lists %j', async (towHook, listed) => {
    expect((await carReport({ towHook })).modifications).toEqual(listed);
  });
});

describe('yearly fee', () => {
  test.each([
    [1, '2024-1', 1401],
    [3, '2023-12', 1833],
    [6, '2017-12', 2252],
    [7, '2016-3', 1975],
  ])('of a group %i car on the road since %s is %i', async (feeGroup, since, fee) => {
    const report = await carReport({ feeGroup, vehicle: { moed_aliya_lakvish: since } });
    expect(report.annualFeeIls).toBe(fee);
  });

  test.each([
    ['motorcycle', { nefach_manoa: 50 }, 52],
    ['motorcycle', { nefach_manoa: 150 }, 194],
    ['motorcycle', { nefach_manoa: 151 }, 357],
    ['motorcycle', { nefach_manoa: 0, sug_delek_nm: 'חשמל' }, 52],
    ['motorcycle', { nefach_manoa: 0 }, null],
    ['heavy', { tkina_EU: 'N2', sug_delek_nm: 'דיזל', mishkal_kolel: 16_000 }, 2292],
    ['heavy', { tkina_EU: 'N3', sug_delek_nm: 'דיזל', mishkal_kolel: 20_000 }, 2877],
    ['heavy', { tkina_EU: 'N3', sug_delek_nm: 'דיזל', mishkal_kolel: 26_000 }, 3964],
    ['heavy', { tkina_EU: 'N2', sug_delek_nm: 'בנזין' }, 452],
    ['heavy', { tkina_EU: 'O1' }, null],
  ])('of a %s row %j is %p', async (table, cells, fee) => {
    expect((await reportOf([[table, { ...key, ...cells }]])).annualFeeIls).toBe(fee);
  });
});

test('takes the price of the model that matches on all four parts of the key', async () => {
  const twin = {
    tozeret_cd: 413,
    degem_cd: 4321,
    shnat_yitzur: 2021,
    sug_degem: 'M',
    mehir: 670_000,
  };
  const report = await reportOf([['prices', twin], ...carRows(PLATE, { price: 175_000 })]);
  expect(report.listPriceNewIls).toBe(175_000);
});

test('gives each recall the importer of its own notice, if it has one', async () => {
  const report = await reportOf([
    ...carRows(PLATE),
    recallRow(PLATE, 1),
    recallRow(PLATE, 2),
    recallNoticeRow(2, '*5550'),
  ]);
  expect(report.recalls).toMatchObject([
    { code: '1', importer: null },
    { code: '2', importer: 'מוטורס הגליל', phone: '*5550' },
  ]);
});

test('a bus takes its date from the public transport table', async () => {
  const report = await reportOf([
    ['heavy', { ...key, degem_nm: 'LION' }],
    ['publicTransport', { ...key, degem_nm: 'OTHER', bitul_cd: '0', tokef_dt: '2027-05-01' }],
  ]);
  expect(report).toMatchObject({ model: 'LION', registrationValidUntil: '2027-05-01' });
});

test('a cancelled taxi is off the road despite a future date', async () => {
  const report = await reportOf([
    ['publicTransport', { ...key, bitul_cd: '5', bitul_nm: 'אובדן גמור', tokef_dt: '2030-01-01' }],
  ]);
  expect(report).toMatchObject({
    standing: 'cancelled',
    cancelReason: 'אובדן גמור',
    registrationValidUntil: null,
  });
});

test('finds a plate that an old archive holds padded', async () => {
  const report = await reportOf([
    ['cancelled2000', { mispar_rechev: '07654321', bitul_dt: '2009-06-30' }],
  ]);
  expect(report).toMatchObject({
    plate: '7654321',
    standing: 'cancelled',
    cancelledOn: '2009-06-30',
  });
});

test('an odd cell costs that value only', async () => {
  const report = await carReport({ vehicle: { tzeva_rechev: { odd: true }, new_column: 1 } });
  expect(report).toMatchObject({ make: 'טויוטה', colour: null });
});
