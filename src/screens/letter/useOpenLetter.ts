import { attempt } from '../../components/ui';
import { letterProfileSchema } from '../../domain/profile/formRules';
import { useRuntime } from '../../hooks';
import { firstRecipientOf } from '../../services/case/standing';
import type { LetterKey, Selection } from '../../types';
import { useAppNavigation } from '../routes';

/** Opens the letter builder, by way of the profile while that lacks something. */
export function useOpenLetter() {
  const { contacts, database, stores } = useRuntime();
  const navigation = useAppNavigation();

  return (selection?: Selection, letter?: LetterKey) =>
    attempt('Could not open the letter', () => {
      const profile = stores.profile.getState();
      if (!profile.recipientName) {
        contacts.turnTo(letter?.role ?? firstRecipientOf(database, profile));
      }
      if (letterProfileSchema.safeParse(stores.profile.getState()).success) {
        navigation.navigate('Letter', { selection, letter });
      } else {
        navigation.navigate('Profile', { thenLetter: { selection, letter } });
      }
    });
}
