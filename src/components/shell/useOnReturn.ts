import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs when the user comes back to the app. */
export function useOnReturn(action: () => void): void {
  const onReturn = useEffectEvent(action);
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') onReturn();
    });
    return () => listener.remove();
  }, []);
}
