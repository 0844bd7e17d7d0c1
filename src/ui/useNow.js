import { useCallback, useEffect, useState } from 'react';
import { MS_PER_MINUTE } from './time';
import { useOnForeground } from './useOnForeground';

/** Returns the phone's time in milliseconds, accurate to a minute. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  const updateNow = useCallback(() => setNow(Date.now()), []);
  useOnForeground(updateNow);
  useEffect(() => {
    const interval = setInterval(updateNow, MS_PER_MINUTE);
    return () => clearInterval(interval);
  }, [updateNow]);
  return now;
}
