import { View } from 'react-native';
import { Text, Touchable } from '../../components/ui';
import { WEEKDAYS } from '../../domain/hours/quietHours';
import { formatWeekday } from '../../domain/text/format';
import { RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../theme';

/** On a narrow screen the weekend takes a line of its own. */
const PARTS = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];

interface Props {
  label: string;
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

/** Narrower than chips, of which seven do not fit one line. */
export function WeekdayChoice({ label, weekdays, onChange }: Props) {
  const styles = useStyles();
  const toggle = (pressed: number) =>
    onChange(WEEKDAYS.filter(day => weekdays.includes(day) !== (day === pressed)));

  function discOf(day: number) {
    const isChosen = weekdays.includes(day);
    return (
      <Touchable
        key={day}
        role="checkbox"
        aria-checked={isChosen}
        onPress={() => toggle(day)}
        style={styles.target}
      >
        <View style={[styles.disc, isChosen && styles.chosen]}>
          <Text size="caption" weight="medium" color={isChosen ? 'onFill' : 'text'}>
            {formatWeekday(day)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.week}>
      {PARTS.map(days => (
        <View key={days[0]} style={[styles.part, { flexGrow: days.length }]}>
          {days.map(discOf)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs },
  part: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  target: { flexGrow: 1, padding: 1 },
  disc: {
    minWidth: TOUCH_SIZE - 2,
    minHeight: TOUCH_SIZE - 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.controlOutline,
  },
  chosen: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
