import { Caption, Chevron, Fill, IconDisc, Text, Tile } from '../../components/ui';
import { useAppNavigation } from '../routes';
import { stepWordingOf } from './stepWording';
import { useStanding } from './useStanding';

/** The way into Your case, with where it stands. */
export function CaseCard() {
  const navigation = useAppNavigation();
  const { title, isDue } = stepWordingOf(useStanding());
  return (
    <Tile aria-label={`Your case: ${title}`} onPress={() => navigation.navigate('Case')}>
      <IconDisc name="folder-open" />
      <Fill>
        <Text weight="semibold">Your case</Text>
        <Caption color={isDue ? 'nearText' : 'muted'}>{title}</Caption>
      </Fill>
      <Chevron />
    </Tile>
  );
}
