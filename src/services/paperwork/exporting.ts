import { buildCsv, buildLetter, reportSteps } from '../../documents';
import { exportFolderOf } from '../../domain/storage/folders';
import { stamp } from '../../domain/time/timestamps';
import type {
  CsvStyle,
  EnclosedRecording,
  Evidence,
  Export,
  ExportKind,
  OnProgress,
  PrintJob,
} from '../../types';
import type { Core } from '../core';
import { type Jobs, progressBetween } from '../storage/jobs';
import { removeWithFiles, writeAtomically } from '../storage/looseFiles';
import { letOthersRun, runInSlices } from '../work/runInSlices';
import { withLevels } from './reportLevels';

type Built = { fileName: string } & ({ job: PrintJob } | { text: string });

/** The part of the progress bar that comes before printing, which reports none of its own. */
const BUILT = 0.5;

/** Makes documents and lists them in Exports. */
export function createExporting(core: Core, jobs: Jobs) {
  const { database } = core;
  const { clock, files, printer, sharer } = core.device;

  function save(kind: ExportKind, { range, incidents, recipient }: Evidence, built: Built) {
    const id = database.newId();
    const fileUri = `${exportFolderOf(id)}/${built.fileName}`;

    async function write(): Promise<Export> {
      await files.makeFolder(exportFolderOf(id));
      await ('job' in built
        ? printer.print(built.job, fileUri)
        : files.writeText(fileUri, built.text));
      const fileBytes = await files.size(fileUri);
      if (!fileBytes) {
        throw new Error('The file could not be written. The phone may be out of space.');
      }
      return {
        id,
        kind,
        fileUri,
        fileBytes,
        rangeFrom: range.from,
        rangeTo: range.to,
        incidentIds: incidents.map(incident => incident.id),
        recipientName: kind === 'letter' ? recipient.name : null,
        createdAt: stamp(clock),
      };
    }
    return writeAtomically(core, exportFolderOf(id), write, database.exports.insert);
  }

  async function saveReport(
    evidence: Evidence,
    recordings: EnclosedRecording[],
    onProgress: OnProgress,
  ) {
    await letOthersRun();
    const steps = reportSteps(withLevels(core, evidence, recordings));
    return save(
      'pdfReport',
      evidence,
      await runInSlices(steps, progressBetween(onProgress, 0, BUILT)),
    );
  }

  async function saveCsv(evidence: Evidence, style: CsvStyle) {
    await letOthersRun();
    return save('csv', evidence, buildCsv(evidence, style));
  }

  return {
    /** These two run inside the caller's own job. */
    saveReport,
    saveCsv,

    /** Each maker is a job, and gives null for a second tap. The job covers the gathering too. */
    makeReport: (gathering: Promise<Evidence>) =>
      jobs.run('pdfReport', async onProgress => saveReport(await gathering, [], onProgress)),

    makeLetter: (...letter: Parameters<typeof buildLetter>) =>
      jobs.run('letter', async () => save('letter', letter[0], buildLetter(...letter))),

    makeCsv: (gathering: Promise<Evidence>, style: CsvStyle = 'standard') =>
      jobs.run('csv', async () => saveCsv(await gathering, style)),

    async share({ kind, fileUri }: Pick<Export, 'kind' | 'fileUri'>) {
      if ((await files.size(fileUri)) === null) {
        throw new Error('The file is no longer on this phone. Make it again.');
      }
      await sharer.share(fileUri, kind === 'csv' ? 'text/csv' : 'application/pdf');
    },

    remove: (id: string) =>
      jobs.runDeletion(() =>
        removeWithFiles(core, [exportFolderOf(id)], () => database.exports.remove(id)),
      ),
  };
}

export type Exporting = ReturnType<typeof createExporting>;
