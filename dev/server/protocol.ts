import type { Country } from '../../src/types';

/** `POST /device/STORE/CALL` takes a JSON array of arguments; `/device/STORE/PATH` is a file, to GET or PUT. */
export const DEVICE_ROUTE = '/device';

/** What the app's database file is called in a store's folder. */
export const DATABASE_ON_DISK = 'earwitness.db';

/** Sent over Vite's socket, whose closing then tells the server that the sample's page is gone. */
export const SAMPLE_IN_USE = 'earwitness:sample-in-use';

export interface SampleRequest {
  nowMs: number;
  country: Country;
}

export interface DatabasePatch {
  /** Names the page load that opened the database. */
  writer: string;
  revision: number;
  fileBytes: number;
  blocks: { position: number; base64: string }[];
}
