import { z } from 'zod';
import { createStore } from 'zustand';
import { isInsideBounds, measureDistanceM } from '../map/geometry';
import { readRecord, saveRecord } from '../storage/records';
import { chosenPointSchema, getFixInRegion, MAX_FIX_AGE_MS } from './startPoint';

const SELECTION_KEY = 'startPoint';
const RECENTS_KEY = 'recentStartPoints';
const MAX_RECENT_COUNT = 5;
const SAME_POINT_DISTANCE_M = 100;
const selectionSchema = z.union([chosenPointSchema, z.object({ source: z.literal('gps') })]);

function addRecentPoint(recentPoints, point) {
  const otherPoints = recentPoints.filter(
    (recent) =>
      recent.label !== point.label || measureDistanceM(recent, point) > SAME_POINT_DISTANCE_M,
  );
  return [point, ...otherPoints].slice(0, MAX_RECENT_COUNT);
}

const isUsable = (startPoint) =>
  startPoint !== null &&
  (startPoint.source !== 'gps' || Date.now() - startPoint.fixedAt <= MAX_FIX_AGE_MS);

export async function createStartPointStore(services) {
  const [selection, storedRecentPoints] = await Promise.all([
    readRecord(SELECTION_KEY, selectionSchema),
    readRecord(RECENTS_KEY, z.array(chosenPointSchema)),
  ]);
  // An update of the app can change its region.
  const isInRegion = (point) => isInsideBounds(point, services.region.bounds);
  // Only the latest request for a fix may change the state.
  let latestRequest = null;

  return createStore((set, get) => ({
    startPoint: selection && selection.source !== 'gps' && isInRegion(selection) ? selection : null,
    recentPoints: storedRecentPoints?.filter(isInRegion) ?? [],
    isGpsRequested: selection?.source === 'gps',
    isLocating: false,
    locationProblem: null,

    choosePoint(startPoint) {
      latestRequest = null;
      const recentPoints = addRecentPoint(get().recentPoints, startPoint);
      set({
        startPoint,
        recentPoints,
        isGpsRequested: false,
        isLocating: false,
        locationProblem: null,
      });
      saveRecord(SELECTION_KEY, startPoint);
      saveRecord(RECENTS_KEY, recentPoints);
    },

    /** Resolves to the new start point, or null. A typed or pinned point stays when there is no fix. */
    async locateDevice({ canPrompt = true } = {}) {
      const request = getFixInRegion(services, { canPrompt });
      latestRequest = request;
      set({ isGpsRequested: true, isLocating: true, locationProblem: null });
      const { fix, problem } = await request;
      if (latestRequest !== request) return null;

      if (problem) {
        const startPoint = get().startPoint?.source === 'gps' ? null : get().startPoint;
        set({ startPoint, isLocating: false, locationProblem: problem });
        return null;
      }
      set({ startPoint: { ...fix, source: 'gps', label: 'Current location' }, isLocating: false });
      saveRecord(SELECTION_KEY, { source: 'gps' });
      return get().startPoint;
    },

    /** Takes a new fix, without any prompt, if the current location is selected and not known. */
    resumeLocation() {
      const { isGpsRequested, isLocating, locationProblem, startPoint, locateDevice } = get();
      if (isGpsRequested && !isLocating && (locationProblem || !isUsable(startPoint))) {
        locateDevice({ canPrompt: false });
      }
    },

    /** Returns to the typed or pinned point, if there is one, after an attempt to use GPS. */
    cancelLocation() {
      const { startPoint } = get();
      if (startPoint && startPoint.source !== 'gps') {
        latestRequest = null;
        set({ isGpsRequested: false, isLocating: false, locationProblem: null });
      }
    },

    /** Resolves to the point that a search starts from now, or null. */
    async resolveStartPoint() {
      return isUsable(get().startPoint) ? get().startPoint : get().locateDevice();
    },

    restoreFromRequest({ startSource: source, startLabel: label, startLat: lat, startLon: lon }) {
      if (source === 'gps') {
        set({ startPoint: null, isGpsRequested: true });
        return;
      }
      const recentPoint = get().recentPoints.find(
        (point) => point.label === label && point.lat === lat && point.lon === lon,
      );
      get().choosePoint(recentPoint ?? { source, label, lat, lon });
    },

    clearRecentPoints() {
      set({ recentPoints: [] });
      saveRecord(RECENTS_KEY, []);
    },
  }));
}
