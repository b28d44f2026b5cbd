import { AxiosHeaders, getAdapter, type AxiosAdapter } from 'axios';

/** A browser forbids the app's User-Agent header, and would send a preflight for its other one. */
export const browserAdapter: AxiosAdapter = (config) =>
  getAdapter('xhr')({ ...config, headers: new AxiosHeaders() });
