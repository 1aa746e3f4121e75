import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../theme';
import type { ChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => chosen || onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              size={options.length > 3 ? 'caption' : 'body'}
              weight="medium"
              color={chosen ? 'onFill' : 'text'}
              centered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.tile,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  chosen: { backgroundColor: palette.primary },
}));
