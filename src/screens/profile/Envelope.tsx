import { View } from 'react-native';
import { Caption, Fill, Icon, Text } from '../../components/ui';
import { envelopeOf } from '../../documents';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import type { Profile } from '../../types';

/** The resident's name and address exactly as a letter prints them. */
export function Envelope({ profile }: { profile: Profile }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.envelope}>
      <Fill style={styles.lines}>
        <Caption>As your letters print it</Caption>
        <Text weight="medium">{envelopeOf(profile).join('\n')}</Text>
      </Fill>
      <View style={styles.stamp}>
        <Icon name="envelope" size={14} color="accent" />
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  envelope: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.box,
    backgroundColor: palette.tile,
  },
  lines: { gap: SPACE.xs },
  stamp: {
    width: 34,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderWidth: 1,
    borderColor: palette.controlOutline,
    borderRadius: SPACE.xs,
    backgroundColor: palette.capsule,
  },
}));
