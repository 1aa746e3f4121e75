import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Caption, Text } from './Text';

interface LabelledFigure {
  label: string;
  /** Numbers and their units, such as `61.5 dB` or `2 min 05 s`. The words are set small. */
  value: string;
}

const NARROW_WIDTH = 375;
const UNIT = /(^[a-z ]+(?=\d)| [a-z][a-z()]*)/i;

export function Figures({ figures }: { figures: LabelledFigure[] }) {
  const styles = useStyles();
  const size = useWindowDimensions().width < NARROW_WIDTH ? 'lead' : 'heading';
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.box}
        >
          <Caption>{label}</Caption>
          <Text size={size} weight="semibold">
            {value
              .split(UNIT)
              .map((part, index) => (index % 2 ? <Caption key={index}>{part}</Caption> : part))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', gap: SPACE.sm },
  box: {
    flex: 1,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.box,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
