import type { Database } from '../database';
import type { Stores } from '../store';
import type { Device } from '../types';

/** What every service is built on. */
export interface Core {
  device: Device;
  database: Database;
  stores: Stores;
}
