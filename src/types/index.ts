export type * from './device';
export type * from './documents';
export type * from './records';
