import { colors } from '../ui/theme';
import { PIN_IMAGES, SELECTED_PIN_IMAGES, START_IMAGE } from './markerImages';

/** @typedef {{id: string, point: object, image: number, label: string, zIndex: number, onPress?: Function}} MapMarker */
/** @typedef {{id: string, points: object[], color: string, width: number}} MapLine */

/** @returns {MapMarker[]} */
export function createMarkers(startPoint, spreadPins, onPinPress) {
  const start = {
    id: 'start',
    point: startPoint,
    image: START_IMAGE,
    label: 'Start point',
    zIndex: 1,
  };
  const pinMarkers = spreadPins.map(({ id, markerPoint, number, name, isSelected }) => ({
    id,
    point: markerPoint,
    image: (isSelected ? SELECTED_PIN_IMAGES : PIN_IMAGES)[number - 1],
    label: `Pin ${number}, ${name}`,
    zIndex: isSelected ? 3 : 2,
    onPress: onPinPress && (() => onPinPress(id)),
  }));
  return startPoint ? [start, ...pinMarkers] : pinMarkers;
}

/** @returns {MapLine[]} From the bottom up: a line from each pin to its place, then the route. */
export function createLines(spreadPins, route) {
  const leaderLines = spreadPins.map(({ id, point, markerPoint }) => ({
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
