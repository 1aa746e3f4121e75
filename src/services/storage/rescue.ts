import { DATABASE_FILES, FOLDERS } from '../../domain/storage/folders';
import { totalBytesOf } from '../../domain/storage/freeSpace';
import { stamp } from '../../domain/time/timestamps';
import type { Device, Timestamp } from '../../types';
import type { Jobs } from './jobs';

const COPIES = `${FOLDERS.temporary}/rescue`;
const DATABASE_ARCHIVE = `${COPIES}/earwitness-database.zip`;

export type RescuedFile = { path: string; bytes: number } & (
  { kind: 'database' } | { kind: 'audio' | 'exports'; savedAt: Timestamp }
);

/** Gets the files off a phone whose database cannot be read. It changes none of them. */
export function createRescue({ files, archives, sharer, clock }: Device, jobs: () => Jobs) {
  const newestOf = async (kind: 'audio' | 'exports') =>
    (await files.list(FOLDERS[kind]))
      .sort((a, b) => b.modifiedAtMs - a.modifiedAtMs)
      .map(({ path, bytes, modifiedAtMs }) => ({
        kind,
        path,
        bytes,
        savedAt: stamp(clock, modifiedAtMs),
      }));

  async function databaseFiles() {
    const sizes = await Promise.all(DATABASE_FILES.map(path => files.size(path)));
    return sizes.flatMap((bytes, index) => (bytes ? { path: DATABASE_FILES[index], bytes } : []));
  }

  /** With its log, which holds the latest records. */
  const zipDatabase = () =>
    jobs().run('backup', async (onProgress, ensureRoom) => {
      const parts = await databaseFiles();
      await files.remove(COPIES);
      await ensureRoom(2 * totalBytesOf(parts));
      await files.makeFolder(`${COPIES}/parts`);
      for (const { path } of parts) {
        await files.copy(path, `${COPIES}/parts/${path}`);
      }
      await archives.zip(`${COPIES}/parts`, DATABASE_ARCHIVE, onProgress);
      return true;
    });

  return {
    list: async (): Promise<RescuedFile[]> => [
      { kind: 'database', path: DATABASE_ARCHIVE, bytes: totalBytesOf(await databaseFiles()) },
      ...(await newestOf('exports')),
      ...(await newestOf('audio')),
    ],

    async share({ kind, path }: RescuedFile) {
      if (kind !== 'database' || (await zipDatabase())) {
        await sharer.share(path, '*/*');
      }
    },
  };
}
