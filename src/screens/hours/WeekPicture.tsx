import { View } from 'react-native';
import { Caption, Row } from '../../components/ui';
import { quietSpansOnWeekday, WEEKDAYS } from '../../domain/hours/quietHours';
import { formatQuietHours, formatWeekday } from '../../domain/text/format';
import { lengthOf } from '../../domain/time/spans';
import { DAY_MS } from '../../domain/time/timestamps';
import { SPACE, themedStyles } from '../../theme';
import type { QuietWindow } from '../../types';

const NAME_WIDTH = 36;
const HOURS = ['00', '06', '12', '18', '24'];

const percentOfDay = (ms: number) => `${(100 * ms) / DAY_MS}%` as const;

export function WeekPicture({ windows }: { windows: QuietWindow[] }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`The week’s quiet hours: ${formatQuietHours(windows)}`}
      style={styles.week}
    >
      {WEEKDAYS.map(weekday => (
        <Row key={weekday}>
          <Caption maxFontSizeMultiplier={1.2} style={styles.name}>
            {formatWeekday(weekday)}
          </Caption>
          <View style={styles.day}>
            {quietSpansOnWeekday(weekday, windows).map(span => (
              <View
                key={span.startMs}
                style={[
                  styles.quiet,
                  { left: percentOfDay(span.startMs), width: percentOfDay(lengthOf(span)) },
                ]}
              />
            ))}
          </View>
        </Row>
      ))}
      <Row spread style={styles.hours}>
        {HOURS.map(hour => (
          <Caption key={hour}>{hour}</Caption>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  week: { gap: 1 },
  name: { width: NAME_WIDTH },
  day: {
    flex: 1,
    height: 13,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: palette.outline,
  },
  quiet: { position: 'absolute', height: '100%', backgroundColor: palette.quietHours },
  hours: { marginLeft: NAME_WIDTH + SPACE.sm },
}));
