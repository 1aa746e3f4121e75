import { countOf } from '../../domain/text/format';
import { useQuery } from '../../hooks';
import { useAppNavigation } from '../routes';
import { Hint } from './Hint';
import type { SelectionState } from './useSelection';

const counted = (count: number, noun: string) =>
  `${countOf(count, noun)} ${count === 1 ? 'is' : 'are'}`;

/** One line on what would make the next document fuller. A review comes first, since it names too. */
export function LooseEnd({ selection, types }: SelectionState) {
  const navigation = useAppNavigation();
  const { range } = selection;
  const waiting = useQuery(database => database.reviews.waiting(range), [range]);
  const unnamedCount = types.find(({ noiseType }) => !noiseType)?.chosenIds.length ?? 0;

  if (waiting.length === 0 && unnamedCount === 0) {
    return null;
  }
  const hint =
    waiting.length > 0
      ? {
          text: `${counted(waiting.length, 'session')} not reviewed yet, so some noise may be missing.`,
          label: 'Review',
          onPress: () => navigation.navigate('Review', { sessionId: waiting[0] }),
        }
      : {
          text: `${counted(unnamedCount, 'incident')} not named yet.`,
          label: 'Name',
          onPress: () =>
            navigation.navigate('Tabs', {
              screen: 'Incidents',
              params: { opening: { unnamedIn: range } },
            }),
        };

  return <Hint {...hint} />;
}
