import { colors } from '../ui/theme';
import { PIN_IMAGES, SELECTED_PIN_IMAGES, START_IMAGE } from './markerImages';

/** @typedef {{id: string, point: object, image: number, label: string, zIndex?: number, onPress?: Function}} MapMarker */
/** @typedef {{id: string, points: object[], color: string, width: number}} MapLine */

const SELECTED_Z_INDEX = 100;

/**
 * The selection is one more marker on top. A changed zIndex would reorder the native children, and
 * react-native-maps on Android can only append them.
 * @returns {MapMarker[]}
 */
export function createMarkers(startPoint, placedPins, onPinPress) {
  const selectedPin = placedPins.find(({ isSelected }) => isSelected);
  return [
    startPoint && { id: 'start', point: startPoint, image: START_IMAGE, label: 'Start point' },
    ...placedPins.map(({ id, markerPoint, number, name }) => ({
      id,
      point: markerPoint,
      image: PIN_IMAGES[number - 1],
      label: `Pin ${number}, ${name}`,
      onPress: onPinPress && (() => onPinPress(id)),
    })),
    selectedPin && {
      id: 'selection',
      point: selectedPin.markerPoint,
      image: SELECTED_PIN_IMAGES[selectedPin.number - 1],
      label: `Selected: ${selectedPin.name}`,
      zIndex: SELECTED_Z_INDEX,
    },
  ].filter(Boolean);
}

/** @returns {MapLine[]} From the bottom up: a line from each pin to its place, then the route. */
export function createLines(placedPins, route) {
  const leaderLines = placedPins.map(({ id, point, markerPoint }) => ({
    id,
    points: [point, markerPoint],
    color: `${colors.marker}99`,
    width: 1.5,
  }));
  if (route.length === 0) return leaderLines;
  return [
    ...leaderLines,
    { id: 'routeCasing', points: route, color: colors.selected, width: 8 },
    { id: 'route', points: route, color: colors.accent, width: 4 },
  ];
}
