import type { Day, Timestamp } from '../../types';
import { dayOf, shiftDay } from '../time/timestamps';

const OFFER_AFTER_DAYS = 14;

/** Takes the time of the oldest evidence that is in no backup. */
export const isBackupDue = (loggedAt: Timestamp, today: Day) =>
  shiftDay(dayOf(loggedAt), OFFER_AFTER_DAYS) <= today;
