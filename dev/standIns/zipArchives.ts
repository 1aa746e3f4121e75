import { once } from 'node:events';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { parentFolderOf } from '../../src/domain/storage/folders';
import type { Archives, Files, OnProgress } from '../../src/types';
import { appendBlocks, blocksOf } from './fileBlocks';

const openZip = promisify<yauzl.RandomAccessReader, number, yauzl.Options, yauzl.ZipFile>(
  yauzl.fromRandomAccessReader,
);

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

/** Real ZIP files, streamed, so that their size costs no memory. */
export function createZipArchives(files: Files) {
  const streamOf = (path: string, start: number, end: number) =>
    Readable.from(blocksOf(files, path, start, end), { objectMode: false });

  /** Writes streams to files, and reports how much of the total has been written. */
  function createWriter(totalBytes: number, onProgress?: OnProgress) {
    let writtenBytes = 0;
    return async (stream: NodeJS.ReadableStream, path: string) => {
      await files.writeText(path, '');
      for await (const block of stream) {
        await appendBlocks(files, path, block as Buffer);
        writtenBytes += block.length;
        onProgress?.(Math.min(1, writtenBytes / totalBytes));
      }
    };
  }

  async function open(path: string) {
    const reader = Object.assign(new (class extends yauzl.RandomAccessReader {})(), {
      _readStreamForRange: (start: number, end: number) => streamOf(path, start, end),
    });
    // Left to decode the names, yauzl would refuse to list an unsafe one. The phone lists it.
    const options = { decodeStrings: false, autoClose: false };
    const zip = await openZip(reader, (await files.size(path)) ?? 0, options);
    const entries = new Map<string, yauzl.Entry>();
    await once(
      zip.on('entry', entry => entries.set(String(entry.fileName), entry)),
      'end',
    );
    return {
      entries: [...entries],
      read: promisify<yauzl.Entry, Readable>(zip.openReadStream.bind(zip)),
    };
  }

  return {
    async zip(folder: string, path: string, onProgress?: OnProgress) {
      const zip = new yazl.ZipFile();
      const output = zip.outputStream as Readable;
      const fail = (error: Error) => output.destroy(error);
      const listed = await files.list(folder);
      for (const file of listed) {
        const name = file.path.slice(folder.length + 1);
        zip.addReadStreamLazy(name, { compress: false, size: file.bytes }, give =>
          give(null, streamOf(file.path, 0, file.bytes).on('error', fail)),
        );
      }
      zip.on('error', fail).end();
      await createWriter(sum(listed.map(file => file.bytes)), onProgress)(output, path);
    },

    async entries(archive: string) {
      const zip = await open(archive).catch(() => null);
      return zip && zip.entries.map(([path, entry]) => ({ path, bytes: entry.uncompressedSize }));
    },

    async unzip(archive: string, folder: string, onProgress?: OnProgress, only?: string[]) {
      const { entries, read } = await open(archive);
      const wanted = entries.filter(([name]) => only?.includes(name) ?? !name.endsWith('/'));
      const write = createWriter(
        sum(wanted.map(([, entry]) => entry.uncompressedSize)),
        onProgress,
      );
      for (const [name, entry] of wanted) {
        const objection = yauzl.validateFileName(name);
        if (objection) {
          throw new Error(objection);
        }
        await files.makeFolder(parentFolderOf(`${folder}/${name}`));
        await write(await read(entry), `${folder}/${name}`);
      }
    },
  } satisfies Archives;
}
