import { View } from 'react-native';
import { Caption, Divider, Text } from '../../components/ui';
import { lastResortOf } from '../../documents';
import { placeOf } from '../../domain/profile/countries';
import type { Standing } from '../../services/case/standing';
import type { ContactRole } from '../../types';
import { Cautions } from './Cautions';

/** The ombudsman, tribunal or court that follows the formal letter to a contact. */
export function lastResortAfter(role: ContactRole, { profile, letters }: Standing) {
  const { addressee } = letters.find(letter => letter.role === role)!;
  return lastResortOf(placeOf(profile), addressee, profile.tenure);
}

export const Risks = ({ risks }: { risks: string[] }) => (
  <Cautions cautions={risks.map(english => ({ english, translated: null }))} />
);

/** What to do, and what it is for. */
export const Suggestion = ({ title, text }: { title: string; text: string }) => (
  <>
    <Divider />
    <View>
      <Text weight="medium">{title}</Text>
      <Caption>{text}</Caption>
    </View>
  </>
);
