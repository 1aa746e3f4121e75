import type { Day, Timestamp } from '../../types';
import { dayOf, shiftDay } from '../time/timestamps';

const OFFER_AFTER_DAYS = 14;

/** Whether evidence that was logged then, and is in no backup, has waited long enough for one. */
export const isBackupDue = (loggedAt: Timestamp, today: Day) =>
  shiftDay(dayOf(loggedAt), OFFER_AFTER_DAYS) <= today;
