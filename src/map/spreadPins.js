import { projectPoint, unprojectPoint } from './mercator.mjs';

export const PIN_SPACING = 30;
const EDGE_MARGIN = 20;
const ATTRIBUTION_MARGIN = 31;
const SPIRAL_STEP_COUNT = 2000;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Returns the nearest free position on a spiral around origin, or origin when there is none. */
function findFreePosition(origin, isFree) {
  for (let step = 0; step < SPIRAL_STEP_COUNT; step += 1) {
    const [radius, angle] = [4 * Math.sqrt(step), step * GOLDEN_ANGLE];
    const position = {
      x: origin.x + radius * Math.cos(angle),
      y: origin.y + radius * Math.sin(angle),
    };
    if (isFree(position)) return position;
  }
  return origin;
}

/** Adds to each pin the `markerPoint` at which it covers neither another pin nor the start point. */
export function spreadPins(pins, startPoint, { center, zoom }, { width, height }) {
  const middle = projectPoint(center, zoom);
  const occupied = startPoint ? [projectPoint(startPoint, zoom)] : [];
  const isFree = ({ x, y }) =>
    Math.abs(x - middle.x) <= width / 2 - EDGE_MARGIN &&
    Math.abs(y - middle.y) <= height / 2 - EDGE_MARGIN &&
    y <= middle.y + height / 2 - ATTRIBUTION_MARGIN &&
    occupied.every((other) => Math.hypot(other.x - x, other.y - y) >= PIN_SPACING);

  // A fixed order keeps every marker in its position when the list is sorted differently.
  const orderedPins = [...pins].sort((left, right) => (left.id < right.id ? -1 : 1));
  return orderedPins.map((pin) => {
    const position = findFreePosition(projectPoint(pin.point, zoom), isFree);
    occupied.push(position);
    return { ...pin, markerPoint: unprojectPoint(position, zoom) };
  });
}
