import * as z from 'zod/mini';
import { BackupRefusal } from './refusals';

/** Raised when the layout changes. The database inside has a format number of its own. */
export const BACKUP_FORMAT = 1;

const count = z.int().check(z.nonnegative());
const formatNumber = z.int().check(z.positive());

const recordCounts = z.object({
  sessions: count,
  incidents: count,
  exports: count,
  firstDay: z.nullable(z.iso.date()),
  lastDay: z.nullable(z.iso.date()),
});

/** What every version must keep, so that an older one can tell that it is too old. */
const heading = z.object({
  app: z.literal('Earwitness'),
  backupFormat: formatNumber,
  databaseFormat: formatNumber,
});

const manifest = z.extend(heading, {
  appVersion: z.string(),
  phoneModel: z.string(),
  createdAt: z.iso.datetime({ offset: true, precision: 3 }),
  counts: recordCounts,
});

export type RecordCounts = z.infer<typeof recordCounts>;
export type Manifest = z.infer<typeof manifest>;

function parseAs<Value>(
  schema: z.ZodMiniType<Value>,
  json: string,
  otherwise: 'notABackup' | 'altered',
) {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    throw new BackupRefusal(otherwise);
  }
}

export function parseManifest(json: string, newestDatabaseFormat: number) {
  const { backupFormat, databaseFormat } = parseAs(heading, json, 'notABackup');
  if (backupFormat > BACKUP_FORMAT || databaseFormat > newestDatabaseFormat) {
    throw new BackupRefusal('newer');
  }
  return parseAs(manifest, json, 'altered');
}

export const holdsNothing = ({ sessions, incidents, exports }: RecordCounts) =>
  sessions + incidents + exports === 0;
