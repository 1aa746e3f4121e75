import { useCallback } from 'react';
import { attempt } from '../../components/ui';
import { useRuntime } from '../../hooks';
import type { Profile, Settings } from '../../types';

/** Both say whether the change was saved, and tell the resident when it was not. */
export function useSaveSettings() {
  const { preferences } = useRuntime();
  return useCallback(
    (changes: Partial<Settings>) =>
      attempt('Could not save the setting', () => preferences.saveSettings(changes)),
    [preferences],
  );
}

export function useSaveProfile() {
  const { preferences } = useRuntime();
  return (changes: Partial<Profile>) =>
    attempt('Could not save the profile', () => preferences.saveProfile(changes));
}
