import { useEffect } from 'react';
import { AppState } from 'react-native';

export function useOnForeground(callback) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
