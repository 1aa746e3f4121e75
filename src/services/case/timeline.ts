import { dayOf, stamp } from '../../domain/time/timestamps';
import type { Core } from '../core';

export const createTimeline = ({ database, device }: Core) => ({
  resolve: () => database.caseEvents.resolve(dayOf(stamp(device.clock))),
  reopen: database.caseEvents.reopen,
});
