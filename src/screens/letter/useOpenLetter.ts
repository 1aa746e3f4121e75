import { letterProfileSchema } from '../../domain/profile/formRules';
import { useRuntime } from '../../hooks';
import type { Selection } from '../../types';
import { useAppNavigation } from '../routes';

/** Opens the letter builder, by way of the profile while that lacks something. */
export function useOpenLetter() {
  const { stores } = useRuntime();
  const navigation = useAppNavigation();
  return (selection: Selection) =>
    letterProfileSchema.safeParse(stores.profile.getState()).success
      ? navigation.navigate('Letter', { selection })
      : navigation.navigate('Profile', { thenLetter: selection });
}
