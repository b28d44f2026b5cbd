import { createSampleMinistry } from '../../dev/registry/sampleVehicles';
import { createRegistry, requireFullTable } from '../../src/api/client';
import { TABLES } from '../../src/api/tables';
import { startFakeServer } from '../support/fakeServer';

let ministry;
let server;
let registry;

beforeEach(async () => {
  ministry = createSampleMinistry('2027-01-07');
  server = await startFakeServer(ministry);
  registry = createRegistry({ appVersion: '1.2.3', url: server.url });
});

afterEach(() => server.close());

test('reads a row that arrives after a delay', async () => {
  ministry.delayMs = 50;
  expect(await registry.search('private', { plate: '7654321' })).toMatchObject([
    { tradeName: 'COROLLA' },
  ]);
});

test('gives no rows for an unknown number', async () => {
  expect(await registry.search('private', { plate: '1111111' })).toEqual([]);
});

test.each([
  ['serverError', '500'],
  ['htmlNotFound', '404'],
  ['forbidden', '403'],
  ['htmlWithOk', 'not a datastore result'],
])('rejects on %s', async (fault, message) => {
  ministry.faults.private = fault;
  await expect(registry.search('private', { plate: '7654321' })).rejects.toThrow(message);
});

test.each(['emptied', 'halfFull'])('does not believe a table that is %s', async (fault) => {
  ministry.faults.ownership = fault;
  await expect(requireFullTable(registry, 'ownership')).rejects.toThrow('holds only');
});

test('names the app and bypasses HTTP caches', async () => {
  await registry.describe('private');
  expect(server.receivedHeaders[0]).toMatchObject({
    'user-agent': 'Betokef/1.2.3 datagov-external-client',
    'cache-control': 'no-cache',
  });
});

test('the fake server refuses an unknown column, as the real one does', async () => {
  const query = new URLSearchParams({
    resource_id: TABLES.private.id,
    filters: '{"MISPAR_RECHEV":"1"}',
  });
  expect((await fetch(`${server.url}?${query}`)).status).toBe(404);
});
