/** A location service that is always at `text`, which is "lat,lon". */
export function createFakeLocation(text) {
  const [lat, lon, ...rest] = text.split(',').map(Number);
  if (!Number.isFinite(lat) || !Number.isFinite(lon) || rest.length > 0) {
    throw new Error(
      `EXPO_PUBLIC_FAKE_LOCATION is "${text}", expected lat,lon such as 60.1699,24.9441`,
    );
  }
  return { getFix: async () => ({ fix: { lat, lon, accuracyM: 10, fixedAt: Date.now() } }) };
}
