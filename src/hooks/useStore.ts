import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { ExtractState } from 'zustand/vanilla';
import type { Stores } from '../store';
import { isMonitoring } from '../store/monitoring';
import { useRuntime } from './useRuntime';

/** Reads a store, and renders again only while the screen is in view. It catches up on return. */
export function useStore<Name extends keyof Stores, Value>(
  name: Name,
  select: (state: ExtractState<Stores[Name]>) => Value,
) {
  const { stores } = useRuntime();
  const screen = useContext(NavigationContext);

  const subscribe = useCallback(
    (render: () => void) => {
      function renderIfSeen() {
        if (stores.shell.getState().inFront && (screen?.isFocused() ?? true)) {
          render();
        }
      }
      const stops = [
        stores[name].subscribe(renderIfSeen),
        stores.shell.subscribe(renderIfSeen),
        screen?.addListener('focus', renderIfSeen),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [stores, name, screen],
  );

  return useSyncExternalStore(subscribe, () =>
    select(stores[name].getState() as ExtractState<Stores[Name]>),
  );
}

export const useSettings = () => useStore('settings', settings => settings);

export const useProfile = () => useStore('profile', profile => profile);

export const useIsMonitoring = () => useStore('monitoring', isMonitoring);
