import { View } from 'react-native';
import { Caption, Divider, Text } from '../../components/ui';
import { Cautions } from './Cautions';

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
