import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { installTiles } from './map/installTiles';
import NativeMapCanvas from './map/NativeMapCanvas';
import { createDirections } from './results/directions';
import { deviceLocation } from './startPoint/services/deviceLocation';

/** The services that need a phone. */
export const deviceServices = {
  location: deviceLocation,
  directions: createDirections({
    platform: Platform.OS,
    openApp: (url) => Linking.openURL(url),
    openBrowser: openBrowserAsync,
  }),
  MapCanvas: NativeMapCanvas,
  installTiles,
};
