import type { DateRange, Selection, Weighting } from '../../types';

export const everythingIn = (range: DateRange, weighting: Weighting): Selection => ({
  range,
  weighting,
  pickedIds: null,
});
