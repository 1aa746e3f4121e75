import { documentNameOf, spreadsheetStyleOf } from '../../documents';
import { isMeasured } from '../../domain/diary/incidents';
import { candidatesOf } from '../../domain/sending/candidates';
import {
  EMAIL_BYTES,
  type PackChoice,
  type PackContents,
  recordingsOf,
  sizeOfPack,
} from '../../domain/sending/pack';
import { CHECKSUMS_FILE, formatChecksums } from '../../domain/storage/checksums';
import { fileNameOf } from '../../domain/storage/folders';
import { formatBytes } from '../../domain/text/format';
import { stamp } from '../../domain/time/timestamps';
import type { EnclosedRecording, Export, OnProgress, Selection } from '../../types';
import { AUDIO_COPIES_FOLDER } from '../audio/audioCopies';
import type { Core } from '../core';
import { gatherEvidence, incidentsInSteps } from '../paperwork/evidence';
import type { Exporting } from '../paperwork/exporting';
import { type Jobs, progressBetween } from '../storage/jobs';
import { runInSlices } from '../work/runInSlices';
import { writeRecordings } from './recordings';

/** Holds the latest pack alone. */
const PACK_FOLDER = `${AUDIO_COPIES_FOLDER}/pack`;
const CONTENTS_FOLDER = `${PACK_FOLDER}/contents`;
const RECORDINGS = 'recordings';

/** Where the progress bar stands after each step. */
const RECORDED = 0.7;
const PRINTED = 0.85;

/** Gathers the letter, the report, the CSV and recordings for one share sheet. */
export function createSending(
  core: Core,

  exporting: Exporting,
  jobs: Jobs,
) {
  const { database } = core;
  const { archives, clock, files, sharer } = core.device;

  async function forEmail(documents: Export[], recordings: EnclosedRecording[]) {
    const paths = [
      ...documents.map(({ fileUri }) => fileUri),
      ...recordings.map(({ fileName }) => `${CONTENTS_FOLDER}/${RECORDINGS}/${fileName}`),
    ];
    const sizes = await Promise.all(paths.map(path => files.size(path)));
    const overBytes = sizes.reduce<number>((sum, size) => sum + (size ?? 0), 0) - EMAIL_BYTES;
    if (overBytes > 0) {
      throw new Error(
        `The files are ${formatBytes(overBytes)} too large for an email. Untick a recording.`,
      );
    }
    return paths;
  }

  async function asArchive(
    documents: Export[],
    recordings: EnclosedRecording[],
    to: string,
    onProgress: OnProgress,
  ) {
    const checksums = [];
    for (const { fileUri } of documents) {
      const path = fileNameOf(fileUri);
      await files.copy(fileUri, `${CONTENTS_FOLDER}/${path}`);
      checksums.push({ path, sha256: await files.sha256(fileUri) });
    }
    for (const { fileName, sha256 } of recordings) {
      checksums.push({ path: `${RECORDINGS}/${fileName}`, sha256 });
    }
    await files.writeText(`${CONTENTS_FOLDER}/${CHECKSUMS_FILE}`, formatChecksums(checksums));
    await archives.zip(CONTENTS_FOLDER, to, onProgress);
    await files.remove(CONTENTS_FOLDER);
    return [to];
  }

  /** Adds each document that it makes to `made`, so that a failure can take them back. */
  async function write(
    contents: PackContents,
    choice: PackChoice,
    made: Export[],
    onProgress: OnProgress,
  ) {
    const evidence = { ...contents.evidence, madeAt: stamp(clock) };
    const planned = recordingsOf(contents, choice);
    await files.makeFolder(CONTENTS_FOLDER);
    const recordings = await writeRecordings(
      core,
      { evidence, planned, folder: `${CONTENTS_FOLDER}/${RECORDINGS}` },
      progressBetween(onProgress, 0, RECORDED),
    );
    if (choice.documents.includes('report')) {
      const whilePrinting = progressBetween(onProgress, RECORDED, PRINTED);
      made.push(await exporting.saveReport(evidence, recordings, whilePrinting));
    }
    if (choice.documents.includes('csv')) {
      made.push(await exporting.saveCsv(evidence, spreadsheetStyleOf(evidence.profile)));
    }
    onProgress(PRINTED);

    const letter = choice.documents.includes('letter') && contents.letter;
    const documents = letter ? [letter, ...made] : made;
    if (choice.kind === 'email') {
      return forEmail(documents, recordings);
    }
    const to = `${PACK_FOLDER}/${documentNameOf('evidence', evidence.range, 'zip')}`;
    return asArchive(documents, recordings, to, progressBetween(onProgress, PRINTED, 1));
  }

  /** Gives the paths to share, or null when it was cancelled. */
  async function make(contents: PackContents, choice: PackChoice) {
    const made: Export[] = [];
    let paths: string[] | null = null;
    try {
      paths = await jobs.run('sendEvidence', async (onProgress, ensureRoom) => {
        await files.remove(PACK_FOLDER);
        const copies = choice.kind === 'email' ? 1 : 2;
        await ensureRoom(copies * sizeOfPack(contents, choice).bytes);
        return write(contents, choice, made, onProgress).catch(async error => {
          await files.remove(PACK_FOLDER);
          throw error;
        });
      });
      return paths;
    } finally {
      // The report would list recordings that never left. Removing it waits for the job's end.
      if (!paths) {
        await Promise.all(made.map(({ id }) => exporting.remove(id)));
      }
    }
  }

  return {
    /** Without `letterId`, the letter is the latest that waits to be sent, unless to a neighbour. */
    async prepare(selection: Selection, letterId?: string): Promise<PackContents> {
      const gathered = await gatherEvidence(core, selection);
      const unsent = database.unsentLetters
        .all()
        .find(({ id, contact }) => (letterId ? id === letterId : contact.role !== 'neighbour'));
      const exported = database.exports.find(letterId ?? unsent?.id ?? '');
      const letter = exported && (await files.size(exported.fileUri)) !== null ? exported : null;
      const evidence = { ...gathered, recipient: unsent?.contact ?? gathered.recipient };
      const sessions = evidence.sessions.filter(({ audioBytes }) => audioBytes > 0);
      const voices = await runInSlices(
        incidentsInSteps(database, {
          range: selection.range,
          noiseType: 'voices',
          setAside: 'too',
        }),
      );
      const candidates = await runInSlices(
        candidatesOf({ ...evidence, sessions }, voices.filter(isMeasured)),
      );
      return { evidence, letter, candidates };
    },

    make,

    /** Says whether the share sheet opened. */
    async send(contents: PackContents, choice: PackChoice) {
      const paths = await make(contents, choice);
      if (paths) {
        await sharer.share(paths, choice.kind === 'email' ? '*/*' : 'application/zip');
      }
      return paths !== null;
    },
  };
}
