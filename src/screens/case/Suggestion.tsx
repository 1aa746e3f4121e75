import { StyleSheet, View } from 'react-native';
import { Caption, Divider, Text } from '../../components/ui';
import { lastResortOf } from '../../documents';
import { placeOf } from '../../domain/profile/countries';
import type { Standing } from '../../services/case/standing';
import { SPACE } from '../../theme';
import type { ContactRole } from '../../types';
import { Cautions } from './Cautions';

/** The ombudsman, tribunal or court that follows the formal letter to a contact. */
export function lastResortAfter(role: ContactRole, { profile, letters }: Standing) {
  const { addressee } = letters.find(letter => letter.role === role)!;
  return lastResortOf(placeOf(profile), addressee, profile.tenure);
}

/** What to do, what it is for, and what it risks. */
export const Suggestion = ({
  title,
  text,
  risks,
}: {
  title: string;
  text: string;
  risks: string[];
}) => (
  <View style={styles.suggestion}>
    <Divider />
    <View>
      <Text weight="medium">{title}</Text>
      <Caption>{text}</Caption>
    </View>
    <Cautions cautions={risks.map(english => ({ english, translated: null }))} />
  </View>
);

const styles = StyleSheet.create({ suggestion: { gap: SPACE.sm } });
