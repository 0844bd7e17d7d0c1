import region from '../assets/region/manifest.json';
import { createApi } from './api/api';
import { createHttpClient } from './api/httpClient';
import { createGeoService } from './startPoint/services/geoService';

/** The services that call the server at apiUrl, and the region that it serves. */
export function createServerServices(apiUrl) {
  const httpClient = createHttpClient(apiUrl);
  return { api: createApi(httpClient), geo: createGeoService(httpClient), region };
}
