import { refresh as refreshNetInfo } from '@react-native-community/netinfo';
import { Asset } from 'expo-asset';
import { openBrowserAsync } from 'expo-web-browser';
import { unzipSync } from 'fflate';
import { BackHandler, TextInput } from 'react-native';
import { createDirections } from '../../src/results/directions';
import { deviceLocation } from '../../src/startPoint/services/deviceLocation';
import { showToast } from '../../src/ui/toast';
import PreviewMapCanvas from './PreviewMapCanvas';

// react-native-web lacks these two APIs, which the sheets call.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
BackHandler.addEventListener = () => ({ remove: () => undefined });
// NetInfo ignores these events in Chromium, and can then miss a reconnection.
window.addEventListener('online', refreshNetInfo);
window.addEventListener('offline', refreshNetInfo);

/** The browser's stand-ins for src/deviceServices.js. */
export const previewServices = {
  MapCanvas: PreviewMapCanvas,

  async installTiles() {
    const response = await fetch(Asset.fromModule(require('../../assets/region/tiles.zip')).uri);
    return unzipSync(new Uint8Array(await response.arrayBuffer()));
  },

  location: {
    ...deviceLocation,
    openSettings: () =>
      showToast({ tone: 'info', message: "Allow location in the browser's site settings." }),
  },

  directions: createDirections({
    openApp: () => Promise.reject(new Error('the preview has no map app')),
    openBrowser: openBrowserAsync,
  }),
};
