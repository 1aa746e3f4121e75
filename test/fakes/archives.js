import { parentFolderOf } from '../../src/domain/storage/folders';

const SIGNATURE = 'PK\x03\x04';

/** A fake archive is JSON, since the ZIP libraries wait on timers that tests hold still. */
export const pack = contents =>
  Buffer.from(
    SIGNATURE +
      JSON.stringify(
        Object.entries(contents).map(([path, bytes]) => [
          path,
          Buffer.from(bytes).toString('base64'),
        ]),
      ),
  );

/** The bytes of each entry, by its path. */
export const unpack = archive =>
  Object.fromEntries(
    JSON.parse(archive.subarray(SIGNATURE.length)).map(([path, base64]) => [
      path,
      Buffer.from(base64, 'base64'),
    ]),
  );

export function createFakeArchives(files) {
  const entriesOf = archive => Object.entries(unpack(files.bytesOf(archive)));

  return {
    async zip(folder, archive, onProgress) {
      const listed = await files.list(folder);
      const entries = listed.map(({ path }) => [
        path.slice(folder.length + 1),
        files.bytesOf(path),
      ]);
      await files.append(archive, pack(Object.fromEntries(entries)).toString('base64'));
      onProgress(1);
    },

    async entries(archive) {
      try {
        return entriesOf(archive).map(([path, { length }]) => ({ path, bytes: length }));
      } catch {
        return null;
      }
    },

    async unzip(archive, folder, onProgress, only) {
      const wanted = entriesOf(archive).filter(([path]) => only?.includes(path) ?? true);
      for (const [index, [path, bytes]] of wanted.entries()) {
        await files.makeFolder(parentFolderOf(`${folder}/${path}`));
        await files.append(`${folder}/${path}`, bytes.toString('base64'));
        onProgress((index + 1) / wanted.length);
      }
    },
  };
}
