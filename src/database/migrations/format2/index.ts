import { CASE_STEPS } from './case';
import { storeClockChanges } from './clockChanges';
import { INCIDENT_STEPS } from './incidents';
import { REGION_STEPS } from './regions';
import { REVIEW_STEPS } from './review';
import { SESSION_STEPS } from './sessions';

export const FORMAT_2 = [
  ...INCIDENT_STEPS,
  ...SESSION_STEPS,
  storeClockChanges,
  ...CASE_STEPS,
  ...REVIEW_STEPS,
  ...REGION_STEPS,
];
