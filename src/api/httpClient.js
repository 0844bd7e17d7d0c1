import { create } from 'axios';

const TIMEOUT_MS = 10_000;

export function createHttpClient(baseURL) {
  return create({
    baseURL,
    timeout: TIMEOUT_MS,
    // A Wi-Fi login page answers 200 with HTML, which must reject instead of passing as data.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
}

/** @returns {import('./schema').components['schemas']['Error']['code'] | undefined} */
export function getErrorCode(error) {
  return error.response?.data?.code;
}
