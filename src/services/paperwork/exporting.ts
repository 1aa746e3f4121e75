import { buildCsv, buildLetter, buildReport, type LetterText } from '../../documents';
import { FOLDERS } from '../../domain/storage/folders';
import { stamp } from '../../domain/time/timestamps';
import type { Evidence, Export, ExportKind, LetterChoice, PrintJob } from '../../types';
import type { Core } from '../core';
import type { Jobs } from '../storage/jobs';
import { writeAtomically } from '../storage/looseFiles';
import type { EvidenceService } from './evidence';

type Built = { fileName: string } & ({ job: PrintJob } | { text: string });

/** The part of the progress bar that comes before printing, which reports none of its own. */
const BUILT = 0.7;

const folderOf = (id: string) => `${FOLDERS.exports}/${id}`;

/** Makes documents and lists them in Exports. Each maker gives null for a second tap. */
export function createExporting(core: Core, evidenceService: EvidenceService, jobs: Jobs) {
  const { database } = core;
  const { clock, files, printer, sharer } = core.device;

  const make = (
    kind: ExportKind,
    { range, incidents, profile }: Evidence,
    build: (onProgress: (fraction: number) => void) => Promise<Built>,
  ) =>
    jobs.run(kind, async onProgress => {
      const built = await build(fraction => onProgress(fraction * BUILT));
      onProgress(BUILT);
      const id = database.newId();
      const fileUri = `${folderOf(id)}/${built.fileName}`;

      async function write(): Promise<Export> {
        await files.makeFolder(folderOf(id));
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
          recipientName: kind === 'letter' ? profile.recipientName : null,
          createdAt: stamp(clock),
        };
      }
      return writeAtomically(core, folderOf(id), write, database.exports.insert);
    });

  return {
    makeReport: (evidence: Evidence) =>
      make('pdfReport', evidence, async onProgress =>
        buildReport(await evidenceService.withLevels(evidence, onProgress)),
      ),

    makeLetter: (evidence: Evidence, choice: LetterChoice, text: LetterText) =>
      make('letter', evidence, async () => buildLetter(evidence, choice, text)),

    makeCsv: (evidence: Evidence) => make('csv', evidence, async () => buildCsv(evidence)),

    async share({ kind, fileUri }: Pick<Export, 'kind' | 'fileUri'>) {
      if ((await files.size(fileUri)) === null) {
        throw new Error('The file is no longer on this phone. Make it again.');
      }
      await sharer.share(fileUri, kind === 'csv' ? 'text/csv' : 'application/pdf');
    },

    async remove(id: string) {
      await files.remove(folderOf(id));
      database.exports.remove(id);
    },
  };
}
