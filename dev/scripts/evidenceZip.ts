import { suggestedChoice } from '../../src/domain/sending/pack';
import type { Runtime } from '../../src/runtime';
import type { Selection } from '../../src/types';

/** The ZIP file that Send evidence shares for "Everything". The runtime needs audio and a printer. */
export async function evidenceZipOf(
  { sending, device }: Runtime,
  selection: Selection,
  letterExportId?: string,
) {
  const contents = await sending.prepare(selection, letterExportId);
  const [path] = (await sending.make(contents, suggestedChoice(contents, 'everything')))!;
  return Buffer.from(await device.files.read(path, 0, (await device.files.size(path))!), 'base64');
}
