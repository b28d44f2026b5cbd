import { execFile } from 'node:child_process';

import { createSampleMinistry, SAMPLE } from '../../dev/registry/sampleVehicles';
import { startFakeServer } from '../support/fakeServer';

let ministry;
let server;

beforeEach(async () => {
  ministry = createSampleMinistry('2027-01-07');
  server = await startFakeServer(ministry);
});

afterEach(() => server.close());

function run(script, ...args) {
  const env = { ...process.env, REGISTRY_URL: server.url };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', `scripts/${script}.ts`, ...args],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

describe('lookup', () => {
  test('prints a whole report and exits 0', async () => {
    const { exitCode, stdout } = await run('lookup', '76-543-21');
    expect(exitCode).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({
      make: 'טויוטה',
      lastTestOdometerKm: 68_420,
      registrationValidUntil: '2027-05-30',
    });
  });

  test('prints both a vehicle and a machine that share a number', async () => {
    const { stdout } = await run('lookup', String(SAMPLE.vehicleAndMachine));
    expect(JSON.parse(stdout)).toMatchObject([{ make: 'פולקסווגן' }, { make: 'LINDE' }]);
  });

  test('exits 1 for no such vehicle', async () => {
    expect(await run('lookup', '1111111')).toMatchObject({ exitCode: 1, stdout: '' });
  });

  test('exits 2 for a bad number, and names the cause', async () => {
    expect(await run('lookup', '123456789')).toMatchObject({
      exitCode: 2,
      stderr: expect.stringContaining('Too many digits'),
    });
  });

  test('exits 2 when a section fails, and still prints the rest', async () => {
    const { exitCode, stdout } = await run('lookup', String(SAMPLE.failingSection));
    expect(exitCode).toBe(2);
    expect(JSON.parse(stdout)).toMatchObject({ make: 'קיה', sections: { ownership: 'failed' } });
  });
});

describe('check:registry', () => {
  test('passes all twenty tables of a healthy registry', async () => {
    const { exitCode, stdout } = await run('checkRegistry');
    expect(exitCode).toBe(0);
    expect(stdout.match(/^ok .* has every column$/gm)).toHaveLength(20);
  });

  test('names an emptied table and exits 1', async () => {
    ministry.faults.ownership = 'emptied';
    expect(await run('checkRegistry')).toMatchObject({
      exitCode: 1,
      stdout: expect.stringMatching(/FAIL ownership .*NOT full/),
    });
  });
});
