import { buildCsv } from '../../src/documents';
import { wholeCase } from '../../src/services/case/periods';
import { pack } from '../fakes/archives';
import { createPhone } from '../fakes/phone';
import { restore, rowsOf } from '../storedData';
import { gzippedFilesIn, readGzipped } from './gzippedFiles';

// Version 1.1.0 made this backup's entries and the CSV, so neither may ever be edited.
test('a backup of format 2 data is restored whole', async () => {
  const entries = gzippedFilesIn('2');
  const phone = await createPhone();
  await phone.launch();

  const app = await restore(phone, pack(entries));

  const { text } = buildCsv(await app.evidence.gather(wholeCase(app)));
  expect(text).toBe(String(readGzipped('2.csv.gz')));
  expect(rowsOf(phone)).toMatchObject({
    caseEvents: [{ kind: 'letter' }],
    drafts: [{ role: 'landlord' }],
  });
  const paths = Object.keys(entries).filter(path => /^(audio|exports)\//.test(path));
  expect(paths.length).toBeGreaterThan(5);
  expect(paths.filter(path => !entries[path].equals(phone.files.bytesOf(path)))).toEqual([]);
});
