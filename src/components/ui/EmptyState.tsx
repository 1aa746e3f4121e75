import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import type { Action } from './LinkButton';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  help: string;
  action?: Action;
}

export const EmptyState = ({ icon, title, help, action }: Props) => (
  <View style={styles.state}>
    <IconDisc name={icon} size={72} />
    <Text role="heading" size="lead" weight="semibold" centered style={styles.title}>
      {title}
    </Text>
    <Text color="muted" centered>
      {help}
    </Text>
    {action && (
      <View style={styles.action}>
        <Button {...action} />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.xl,
  },
  title: { marginTop: SPACE.md },
  action: { marginTop: SPACE.lg, minWidth: 210 },
});
