import type { DateRange } from '../types';

export const documentNameOf = (
  kind: string,
  { from, to }: DateRange,
  extension: 'pdf' | 'csv' | 'zip',
) => `noise-${kind}-${from === to ? from : `${from}-to-${to}`}.${extension}`;
