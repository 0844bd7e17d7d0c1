// "Use this point" waits for the label, so it falls back to the coordinates sooner than a search fails.
const REVERSE_TIMEOUT_MS = 3000;

/**
 * @typedef {object} GeoService
 * @property {(text: string, options: {near?: object, signal?: AbortSignal}) =>
 *   Promise<import('../../api/schema').components['schemas']['Suggestion'][]>} suggestLocations
 * @property {(point: {lat: number, lon: number}, signal?: AbortSignal) => Promise<string>} findLabel
 */

/** @returns {GeoService} */
export function createGeoService(httpClient) {
  return {
    async suggestLocations(text, { near, signal }) {
      const params = { q: text, lat: near?.lat, lon: near?.lon };
      const response = await httpClient.get('/geo/suggest', { params, signal });
      return response.data;
    },

    async findLabel({ lat, lon }, signal) {
      const config = { params: { lat, lon }, signal, timeout: REVERSE_TIMEOUT_MS };
      const response = await httpClient.get('/geo/reverse', config);
      return response.data.label;
    },
  };
}
