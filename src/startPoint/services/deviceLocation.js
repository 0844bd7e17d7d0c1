import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { MAX_FIX_AGE_MS } from '../startPoint';

const FIX_TIMEOUT_MS = 10_000;

/**
 * @typedef {'notAsked' | 'denied' | 'servicesOff' | 'noFix'} LocationProblem
 * @typedef {{lat: number, lon: number, accuracyM: number | null, fixedAt: number}} Fix
 */

async function findAccessProblem(canPrompt) {
  // iOS also reports the permission as denied while the services are off, so they are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, status } = canPrompt
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  if (granted) return null;
  return status === 'undetermined' && !canPrompt ? 'notAsked' : 'denied';
}

async function getPosition(canPrompt) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
  });
  const request = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: canPrompt,
  });
  const position = await Promise.race([request.catch(() => null), timeout]);
  clearTimeout(timer);
  return position ?? Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
}

export const deviceLocation = {
  /** @returns {Promise<{fix: Fix} | {problem: LocationProblem}>} */
  async getFix({ canPrompt }) {
    try {
      const problem = await findAccessProblem(canPrompt);
      const position = problem ? null : await getPosition(canPrompt);
      if (!position) return { problem: problem ?? 'noFix' };
      const { latitude: lat, longitude: lon, accuracy: accuracyM } = position.coords;
      return { fix: { lat, lon, accuracyM, fixedAt: position.timestamp } };
    } catch {
      return { problem: 'noFix' };
    }
  },

  /** @param {LocationProblem} problem */
  openSettings(problem) {
    return problem === 'servicesOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },
};
