import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices, useStartPointStore } from '../../appContext';
import { clampToBounds, getBoundsCenter, isInsideBounds } from '../../map/geometry';
import { getFixInRegion } from '../startPoint';

const PICKER_ZOOM = 17;
const SETTLE_TIMEOUT_MS = 1000;

/** Tracks the point under the Map Picker's pin, and keeps it inside the region. */
export function usePinPosition() {
  const services = useServices();
  const { bounds, maxZoom } = services.region;
  const { startPoint } = useStartPointStore();
  const [hasLastPoint] = useState(Boolean(startPoint && isInsideBounds(startPoint, bounds)));
  const [point, setPoint] = useState(hasLastPoint ? startPoint : getBoundsCenter(bounds));
  const [camera, setCamera] = useState({ center: point, zoom: Math.min(PICKER_ZOOM, maxZoom) });
  const [isMoving, setIsMoving] = useState(false);
  const [locationState, setLocationState] = useState({});
  const hasUserMoved = useRef(false);
  const settleTimer = useRef(null);

  const moveCamera = useCallback((center) => {
    setPoint(center);
    setCamera((previous) => ({ ...previous, center }));
  }, []);

  // iOS can report the start of a move that the app made, and not its end.
  useEffect(() => {
    settleTimer.current = setTimeout(() => setIsMoving(false), SETTLE_TIMEOUT_MS);
    return () => clearTimeout(settleTimer.current);
  }, [camera]);

  useEffect(() => {
    if (hasLastPoint) return;
    getFixInRegion(services, { canPrompt: false }).then(({ fix }) => {
      if (fix && !hasUserMoved.current) moveCamera(fix);
    });
  }, [hasLastPoint, services, moveCamera]);

  return {
    point,
    camera,
    isMoving,
    isLocating: locationState.isLocating,
    locationProblem: locationState.problem,

    handleDrag() {
      hasUserMoved.current = true;
      clearTimeout(settleTimer.current);
    },

    handleMoveStart: () => setIsMoving(true),

    handleMoveEnd(center) {
      setIsMoving(false);
      if (isInsideBounds(center, bounds)) setPoint(center);
      else moveCamera(clampToBounds(center, bounds));
    },

    async moveToDevice() {
      hasUserMoved.current = false;
      setLocationState({ isLocating: true });
      const { fix, problem } = await getFixInRegion(services, { canPrompt: true });
      setLocationState({ problem });
      if (fix && !hasUserMoved.current) moveCamera(fix);
    },
  };
}
