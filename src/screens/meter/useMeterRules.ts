import { useSettings, useStore } from '../../hooks';
import type { SessionRules } from '../../types';

/** The running session's frozen settings, or else those that the next one would take. */
export function useMeterRules(): SessionRules {
  const settings = useSettings();
  return useStore('monitoring', state => state.session) ?? settings;
}
