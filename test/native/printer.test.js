import { fakeFs, filesInSandbox, sandbox } from './fakeFs';
import { generatePDF } from 'react-native-html-to-pdf';
import { printer } from '../../src/native/printer';

jest.mock('react-native-fs', () => require('./fakeFs').fakeFs);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const WHOLE_PDF = `%PDF-1.4\n${'0 0 obj\n'.repeat(20)}%%EOF\n`;
const A4 = { html: '<p>Report</p>', widthPt: 595.28, heightPt: 841.89 };

async function printWriting(contents) {
  generatePDF.mockImplementation(async () => {
    const filePath = `${sandbox}/tmp/PDF_1.pdf`;
    if (contents !== null) await fakeFs.writeFile(filePath, contents);
    return { filePath };
  });
  await fakeFs.mkdir(`${sandbox}/documents/earwitness/exports`);
  return printer.print(A4, 'exports/report.pdf');
}

afterEach(() => jest.useRealTimers());

test('prints edge to edge on white, and keeps no second copy', async () => {
  await printWriting(WHOLE_PDF);

  expect(generatePDF).toHaveBeenLastCalledWith({
    html: A4.html,
    width: 595,
    height: 842,
    padding: 0,
    bgColor: '#FFFFFF',
  });
  expect(filesInSandbox()).toEqual(['documents/earwitness/exports/report.pdf']);
});

test.each([
  ['missing', null],
  ['empty', ''],
  ['cut short', WHOLE_PDF.slice(0, 100)],
])('a PDF that is %s fails and leaves nothing', async (_, contents) => {
  await expect(printWriting(contents)).rejects.toThrow();
  expect(filesInSandbox()).toEqual([]);
});

test('a job that never answers fails after a minute', async () => {
  jest.useFakeTimers();
  generatePDF.mockReturnValue(new Promise(() => {}));
  const printing = printer.print(A4, 'exports/report.pdf');
  jest.advanceTimersByTime(60_000);

  await expect(printing).rejects.toThrow('too long');
});
