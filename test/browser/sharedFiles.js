import { extractText } from 'unpdf';
import { expect } from './fixtures';

export async function sharedFile(store, shareSheet) {
  await expect(shareSheet).toBeVisible({ timeout: 60_000 });
  const [path] = store.list('exports');
  await expect(shareSheet).toContainText(path.split('/').pop());
  return store.read(path);
}

export async function textOfPdf(bytes) {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
