import { moveFile, read, stat, unlink } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { MINUTE_MS } from '../domain/time/timestamps';
import type { PdfPrinter, PrintJob } from '../types';
import { absolutePathOf } from './paths';

const TRAILER_BYTES = 32;

/** Gives the path of a temporary file. */
const render = ({ html, widthPt, heightPt }: PrintJob) =>
  new Promise<string>((resolve, reject) => {
    // iOS never answers when its web view fails.
    const timer = setTimeout(() => reject(new Error('Making the PDF took too long')), MINUTE_MS);
    generatePDF({
      html,
      // Android would cut the fractions off.
      width: Math.round(widthPt),
      height: Math.round(heightPt),
      padding: 0,
      bgColor: '#FFFFFF',
    })
      .then(({ filePath }) => resolve(filePath), reject)
      .finally(() => clearTimeout(timer));
  });

/** The library reports success after a failed write. */
async function isWholePdf(filePath: string) {
  const { size } = await stat(filePath);
  if (size < TRAILER_BYTES) return false;
  const trailer = await read(filePath, TRAILER_BYTES, size - TRAILER_BYTES, 'base64');
  return atob(trailer).includes('%%EOF');
}

export const printer: PdfPrinter = {
  async print(job, path) {
    const filePath = await render(job);
    if (!(await isWholePdf(filePath))) {
      await unlink(filePath);
      throw new Error('The PDF was not written in full');
    }
    await moveFile(filePath, absolutePathOf(path));
  },
};
