import { View } from 'react-native';
import { describeType } from '../../components/incidents';
import { Caption, Card, Fill, IconDisc, Row, Text, Touchable } from '../../components/ui';
import { formatClock, formatShortDay } from '../../domain/text/format';
import { dayOf, shiftDay } from '../../domain/time/timestamps';
import { useQuery } from '../../hooks';
import type { Standing } from '../../services/case/standing';
import { SPACE, themedStyles, TOUCH_SIZE } from '../../theme';
import type { Day } from '../../types';
import { useAppNavigation } from '../routes';
import { type EventWording, eventWordingOf } from './eventWording';

const DISC_SIZE = 36;
/** Last December needs no year in January. */
const DAYS_WITHOUT_YEAR = 300;

interface TimelineEntry extends EventWording {
  id: string;
  day: Day;
  onPress?(): void;
}

function useFirstNoise(): TimelineEntry[] {
  const first = useQuery(({ incidents }) => {
    const day = incidents.extent()?.from;
    return day ? incidents.all({ day })[0] : undefined;
  }, []);
  return first
    ? [
        {
          id: first.id,
          day: dayOf(first.startedAt),
          icon: 'ear-listen',
          title: 'First noise logged',
          detail: `${describeType(first.noiseType)}, ${formatClock(first.startedAt)}`,
        },
      ]
    : [];
}

function TimelineRow({
  entry,
  today,
  isLast,
}: {
  entry: TimelineEntry;
  today: Day;
  isLast: boolean;
}) {
  const styles = useStyles();
  const { icon, title, detail, day, onPress } = entry;
  const Surface = onPress ? Touchable : View;
  return (
    <Surface onPress={onPress} style={styles.row}>
      <View style={styles.rail}>
        <IconDisc name={icon} size={DISC_SIZE} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Fill style={[styles.words, !isLast && styles.spaced]}>
        <Row spread style={styles.heading}>
          <Text weight="medium">{title}</Text>
          <Caption style={styles.day}>
            {formatShortDay(day, day > shiftDay(today, -DAYS_WITHOUT_YEAR) ? day : today)}
          </Caption>
        </Row>
        {!!detail && <Caption numberOfLines={3}>{detail}</Caption>}
      </Fill>
    </Surface>
  );
}

/** Everything that has happened, newest first. */
export function Timeline({ standing: { history, letters, today } }: { standing: Standing }) {
  const navigation = useAppNavigation();
  const events = history.map(event => ({
    ...eventWordingOf(event, letters),
    id: event.id,
    day: event.day,
    onPress: () => navigation.navigate('CaseEvent', { id: event.id }),
  }));
  const entries = [...useFirstNoise(), ...events]
    .sort((a, b) => Date.parse(a.day) - Date.parse(b.day))
    .reverse();

  return (
    <Card
      title="So far"
      action={{ label: 'Add an event', onPress: () => navigation.navigate('CaseEvent') }}
    >
      {entries.length > 0 && (
        <View>
          {entries.map((entry, index) => (
            <TimelineRow
              key={entry.id}
              entry={entry}
              today={today}
              isLast={index === entries.length - 1}
            />
          ))}
        </View>
      )}
      {events.length === 0 && (
        <Caption>
          Letters that you send appear here. Add each talk, call, visit and reply too: whoever
          decides your case will ask what you have tried.
        </Caption>
      )}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', columnGap: SPACE.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.outline },
  words: { minHeight: TOUCH_SIZE },
  spaced: { marginBottom: SPACE.md },
  heading: { alignItems: 'baseline' },
  day: { flexShrink: 0 },
}));
