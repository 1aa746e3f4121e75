import { sentLetters } from '../../domain/case/history';
import { useQuery, useToday } from '../../hooks';
import type { DateRange } from '../../types';

/** From the date on the last letter that was sent, so that no incident falls between two letters. */
export function useSinceLastLetter(): DateRange | null {
  const today = useToday();
  return useQuery(
    database => {
      const last = sentLetters(database.caseEvents.all()).at(-1);
      return last ? { from: last.datedOn, to: today } : null;
    },
    [today],
  );
}
