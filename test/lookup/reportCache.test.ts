import { createInProcessRegistry } from '../../dev/registry/inProcessRegistry';
import { carRows } from '../../dev/registry/rows';
import { createSampleMinistry, SAMPLE } from '../../dev/registry/sampleVehicles';
import { lookUp } from '../../src/services/lookup/lookUp';
import { createReportCache, MAX_CACHED_REPORTS } from '../../src/services/lookup/reportCache';
import { MemoryStorage } from '../support/memoryStorage';

const HOUR_MS = 3_600_000;
let ministry;
let storage;

beforeEach(() => {
  jest.useFakeTimers();
  ministry = createSampleMinistry('2027-01-07');
  storage = new MemoryStorage();
});

function find(plate, options?) {
  ministry.requests.length = 0;
  return lookUp(
    createInProcessRegistry(ministry),
    { plate: String(plate) },
    { cache: createReportCache(storage), ...options },
  );
}

test.each(['cleanCar', 'equipment', 'vehicleAndMachine'])(
  'a cached %s makes no request',
  async (name) => {
    await find(SAMPLE[name]);
    jest.advanceTimersByTime(23 * HOUR_MS);
    expect((await find(SAMPLE[name])).matches[0].source).toBe('cache');
    expect(ministry.requests).toEqual([]);
  },
);

test('a report is fetched again after 24 hours', async () => {
  await find(SAMPLE.cleanCar);
  jest.advanceTimersByTime(24 * HOUR_MS);
  expect((await find(SAMPLE.cleanCar)).matches[0].source).toBe('registry');
});

test.each(['cleanCar', 'equipment'])(
  'an older %s stands in when the refetch fails',
  async (name) => {
    await find(SAMPLE[name]);
    jest.advanceTimersByTime(72 * HOUR_MS);
    ministry.faults.all = 'serverError';
    expect((await find(SAMPLE[name])).matches[0].source).toBe('fallback');
  },
);

test('only the section that failed is asked again', async () => {
  ministry.faults.prices = 'emptied';
  await find(SAMPLE.cleanCar);
  ministry.faults = {};
  expect((await find(SAMPLE.cleanCar)).matches[0].report.listPriceNewIls).toBe(139_900);
  expect(ministry.requests.map(({ table }) => table)).toEqual(['prices']);
});

test('an unknown number is not cached', async () => {
  await find(1111111);
  expect(storage.values.size).toBe(0);
});

test('a slow old lookup does not replace a newer report', async () => {
  ministry.faults.prices = 'hang';
  void find(SAMPLE.cleanCar);
  await jest.advanceTimersByTimeAsync(1000);
  ministry.faults = {};
  await find(SAMPLE.cleanCar, { refetch: true });
  await jest.advanceTimersByTimeAsync(10_000);

  await find(SAMPLE.cleanCar);
  expect(ministry.requests).toEqual([]);
});

test('the oldest report makes room once the cache is full', async () => {
  for (let plate = 5000000; plate <= 5000000 + MAX_CACHED_REPORTS; plate++) {
    ministry.add(carRows(plate));
    await find(plate);
    jest.advanceTimersByTime(1000);
  }
  expect(storage.values.size).toBe(MAX_CACHED_REPORTS);
  expect((await find(5000000)).matches[0].source).toBe('registry');
});

test('a broken storage does not stop a lookup', async () => {
  storage.failsToRead = true;
  storage.failsToWrite = true;
  expect((await find(SAMPLE.cleanCar)).status).toBe('found');
});

test('a refresh that partly fails does not replace a whole report', async () => {
  await find(SAMPLE.troubledCar);
  ministry.faults.openRecalls = 'serverError';
  await find(SAMPLE.troubledCar, { refetch: true });
  expect((await find(SAMPLE.troubledCar)).matches[0].report.recalls).toHaveLength(2);
});

test('opening a cached report writes nothing', async () => {
  await find(SAMPLE.cleanCar);
  const write = jest.spyOn(storage, 'setItem');
  await find(SAMPLE.cleanCar);
  expect(write).not.toHaveBeenCalled();
});
