import { todayOn } from '../domain/time/timestamps';
import { useRuntime } from './useRuntime';
import { useStore } from './useStore';

/** The app stays open past midnight, so the date is read again whenever the screen wakes. */
export function useToday() {
  const { clock } = useRuntime().device;
  return useStore('revision', () => todayOn(clock));
}
