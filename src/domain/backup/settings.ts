import type { Settings } from '../../types';
import { DEFAULT_SETTINGS } from '../settings/defaults';

/** The settings that a backup does not overrule. */
export function settingsOfThisPhone(
  present: Settings | undefined,
  isSameModel: boolean,
): Partial<Settings> {
  const { calibrationOffsetDb, offsetSource } = present ?? DEFAULT_SETTINGS;
  return {
    // After a restore from the welcome screen, the phone has yet to be asked.
    permissionsPending: present?.disclaimerAccepted === false,
    // Another microphone's offset would make every new level wrong.
    ...(!isSameModel && { calibrationOffsetDb, offsetSource }),
  };
}
