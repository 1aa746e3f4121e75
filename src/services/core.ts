import type { Database } from '../db';
import type { Stores } from '../store';
import type { Device } from '../types';

/** What every service is built on. */
export interface Core {
  device: Device;
  db: Database;
  stores: Stores;
}
