import { useProfile, useQuery, useToday } from '../../hooks';
import { standingOf } from '../../services/case/standing';

export function useStanding() {
  const profile = useProfile();
  const today = useToday();
  return useQuery(database => standingOf(database, profile, today), [profile, today]);
}
