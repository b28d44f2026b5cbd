import { createInProcessRegistry } from '../../dev/registry/inProcessRegistry';
import { createSampleMinistry, SAMPLE } from '../../dev/registry/sampleVehicles';
import { lookUp } from '../../src/services/lookup/lookUp';

const ROUND_MS = 400;
let ministry;

beforeEach(() => {
  jest.useFakeTimers();
  ministry = createSampleMinistry('2027-01-07');
});

const find = (plate, options?) =>
  lookUp(createInProcessRegistry(ministry), { plate: String(plate) }, options);

async function shownAfter(rounds, plate) {
  let shown;
  ministry.delayMs = ROUND_MS;
  void find(plate, { onProgress: (outcome) => (shown = outcome) });
  await jest.advanceTimersByTimeAsync(rounds * ROUND_MS);
  return shown;
}

const unloadedSections = ({ matches }) =>
  Object.fromEntries(
    Object.entries(matches[0].report.sections).filter(([, status]) => status !== 'loaded'),
  );

describe.each([
  { name: 'cleanCar', header: 1, whole: 2, requests: 10, sizeChecks: 1 },
  { name: 'oldCar', header: 1, whole: 2, requests: 10, sizeChecks: 1 },
  { name: 'motorcycle', header: 2, whole: 3, requests: 8, sizeChecks: 1 },
  { name: 'truck', header: 2, whole: 3, requests: 8, sizeChecks: 1 },
  { name: 'trailer', header: 2, whole: 3, requests: 8, sizeChecks: 1 },
  { name: 'inactive', header: 3, whole: 4, requests: 23, sizeChecks: 9 },
  { name: 'cancelled', header: 3, whole: 4, requests: 23, sizeChecks: 9 },
])('$name', ({ name, header, whole, requests, sizeChecks }) => {
  test(`has its header after round ${header}`, async () => {
    expect((await shownAfter(header, SAMPLE[name])).status).toBe('found');
  });

  test(`is whole after round ${whole}`, async () => {
    expect(unloadedSections(await shownAfter(whole, SAMPLE[name]))).toEqual({});
  });

  test('keeps to its request budget', async () => {
    await find(SAMPLE[name]);
    expect(ministry.requests.length).toBeLessThanOrEqual(requests);
    expect(ministry.requests.filter(({ filters }) => !filters)).toHaveLength(sizeChecks);
  });
});

test('an unknown number is settled in 3 rounds and 18 requests', async () => {
  expect((await shownAfter(3, 1111111)).status).toBe('notFound');
  expect(ministry.requests).toHaveLength(18);
});

describe('an outage', () => {
  test.each([
    'private',
    'motorcycle',
    'heavy',
    'personalImport',
    'publicTransport',
    'inactive',
    'inactiveNoModel',
    'cancelled',
    'equipment',
  ])('that empties the %s table is not "no such vehicle"', async (table) => {
    ministry.faults[table] = 'emptied';
    expect((await find(111111)).status).toBe('failed');
  });

  test('that half fills the private table does not turn a car into its cancelled namesake', async () => {
    ministry.add([['cancelled', { mispar_rechev: SAMPLE.cleanCar }]]);
    ministry.faults.private = 'halfFull';
    expect((await find(SAMPLE.cleanCar)).status).toBe('failed');
  });

  test('of a table that outranks the hit fails the lookup', async () => {
    ministry.faults.motorcycle = 'serverError';
    expect((await find(SAMPLE.truck)).status).toBe('failed');
  });

  test('that empties ownership fails that section of a recent import too', async () => {
    ministry.faults.ownership = 'emptied';
    expect(unloadedSections(await find(SAMPLE.usedImport))).toEqual({ ownership: 'failed' });
  });

  test('of an outranked table changes nothing', async () => {
    ministry.faults.heavy = 'serverError';
    expect(unloadedSections(await find(SAMPLE.motorcycle))).toEqual({});
  });

  test.each([
    ['openRecalls', 'recalls'],
    ['ownership', 'ownership'],
    ['history', 'odometer'],
    ['continuation', 'changes'],
    ['prices', 'price'],
    ['models', 'fee'],
  ])('that empties %s fails the %s section', async (table, section) => {
    ministry.faults[table] = 'emptied';
    expect(unloadedSections(await find(SAMPLE.cleanCar))).toMatchObject({ [section]: 'failed' });
  });

  test("that empties public transport fails only a bus's dated sections", async () => {
    ministry.faults.publicTransport = 'emptied';
    expect(unloadedSections(await find(SAMPLE.bus))).toEqual({
      validity: 'failed',
      odometer: 'failed',
      details: 'failed',
    });
  });
});

describe('a hung table', () => {
  beforeEach(() => {
    ministry.faults.prices = 'hang';
  });

  test('holds back no other section', async () => {
    expect(unloadedSections(await shownAfter(2, SAMPLE.cleanCar))).toEqual({ price: 'loading' });
  });

  test('fails after ten seconds, with no second try', async () => {
    expect(unloadedSections(await shownAfter(26, SAMPLE.cleanCar))).toEqual({ price: 'failed' });
    expect(ministry.requests.filter(({ table }) => table === 'prices')).toHaveLength(1);
  });
});

describe('equipment', () => {
  test('matches beside a vehicle with the same number', async () => {
    const { matches } = await find(SAMPLE.vehicleAndMachine);
    expect(matches.map(({ report }) => report.series)).toEqual(['road', 'equipment']);
  });

  test('that could not be checked is said to be so beside the vehicle', async () => {
    ministry.faults.equipment = 'serverError';
    expect(await find(SAMPLE.vehicleAndMachine)).toMatchObject({
      status: 'found',
      isEquipmentUnchecked: true,
    });
  });

  test('is never asked of a plate-keyed table', async () => {
    await lookUp(createInProcessRegistry(ministry), {
      plate: String(SAMPLE.equipment),
      series: 'equipment',
    });
    expect(ministry.requests.map(({ table }) => table)).toEqual(['equipment']);
  });
});
