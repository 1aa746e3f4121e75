import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from './useRuntime';

/** Tells the services whether anyone can see the app. */
export function useAppPresence() {
  const { stores, permissions } = useRuntime();

  useEffect(() => {
    function follow(state: string | null) {
      stores.shell.setState({ inFront: state !== 'background' });
      if (state === 'active') {
        permissions.refresh();
      }
    }
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      subscription.remove();
      follow('background');
    };
  }, [stores, permissions]);
}
