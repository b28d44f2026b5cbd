import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';

import type { FakeMinistry, Reply } from './fakeMinistry';
import { createRegistry, type Registry } from '../../src/api/client';

/** The app's real client, with its socket replaced by a call to the fake ministry. */
export function createInProcessRegistry(ministry: FakeMinistry): Registry {
  const adapter: AxiosAdapter = async (config) => {
    const { status, contentType, body } = await new Promise<Reply>((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      ministry.answer(config.params).then(resolve, reject);
    });
    if (status !== 200) throw new AxiosError(`Request failed with status code ${status}`);
    return {
      status,
      statusText: 'OK',
      headers: { 'content-type': contentType },
      data: body,
      config,
    };
  };
  return createRegistry({ appVersion: 'dev', adapter });
}
