import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { folders } from '../system';

/** Its PDF is the HTML itself, between a PDF's first and last lines. */
export const HtmlToPdf = {
  async convert({ html }) {
    const filePath = `${folders.temporary}/PDF_${randomUUID()}.pdf`;
    fs.writeFileSync(filePath, `%PDF-1.4\n${html}\n%%EOF\n`);
    return { filePath };
  },
};
