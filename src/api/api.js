import { loadInstallId } from './installId';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createApi(httpClient) {
  let installIdPromise;

  async function sendAsInstall(method, url, data) {
    installIdPromise ??= loadInstallId().catch((error) => {
      installIdPromise = undefined;
      throw error;
    });
    const headers = { 'X-Install-Id': await installIdPromise };
    const response = await httpClient.request({ method, url, data, headers });
    return response.data;
  }

  return {
    /** @type {(request: Schemas['SearchRequest']) => Promise<Schemas['SearchResponse']>} */
    searchPlaces: (request) => sendAsInstall('POST', '/search', request),
    /** @type {(requestId: string) => Promise<Schemas['Quota']>} */
    refundSearch: (requestId) => sendAsInstall('DELETE', `/search/${requestId}`),
    /** @type {() => Promise<Schemas['Quota']>} */
    getQuota: () => sendAsInstall('GET', '/quota'),
    /** @type {(purchase: Schemas['PurchaseRequest']) => Promise<Schemas['Quota']>} */
    creditPurchase: (purchase) => sendAsInstall('POST', '/purchases', purchase),
    /** @type {() => Promise<Schemas['Region']>} */
    getRegion: async () => (await httpClient.get('/region')).data,
  };
}
