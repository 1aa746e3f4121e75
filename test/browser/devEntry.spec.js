import { randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { findChromium } from '../../dev/server/chromium';
import { expect, storeNamed, test as base } from './fixtures';

const test = base.extend({
  store: async ({ request }, provide) => {
    const store = storeNamed(randomUUID());
    const call = (name, data, headers) =>
      request.post(`/device/${store.name}/${name}`, { data, headers });
    const get = (path, headers) => request.get(`/device/${store.name}/${path}`, { headers });
    await call('makeFolder', ['audio']);
    await call('writeText', ['audio/a.wav', '0123456789']);
    await provide({ ...store, call, get, text: path => store.read(path).toString() });
  },
});

test('files are appended to, overwritten in place and served in ranges', async ({ store }) => {
  await store.call('append', ['audio/a.wav', btoa('end')]);
  await store.call('overwriteStart', ['audio/a.wav', btoa('AB')]);
  expect(store.text('audio/a.wav')).toBe('AB23456789end');

  const part = await store.get('audio/a.wav', { range: 'bytes=1-4' });
  expect([part.status(), await part.text()]).toEqual([206, 'B234']);
  expect(await (await store.call('read', ['audio/a.wav', 10, 3])).json()).toBe(btoa('end'));
  expect((await store.call('read', ['audio/a.wav', 10, 4])).status()).toBe(416);
});

test("nothing outside the app's folders is read, written or removed", async ({
  store,
  request,
}) => {
  const neighbour = `../${randomUUID()}.txt`;
  writeFileSync(store.pathOf(neighbour), 'untouched');
  const paths = [neighbour, `audio/../${neighbour}`, 'audio/..\\..', store.pathOf(neighbour), ''];
  for (const path of paths) {
    expect((await store.call('read', [path, 0, 1])).status(), path).toBe(400);
    expect((await store.call('writeText', [path, 'changed'])).status(), path).toBe(400);
    expect((await store.call('remove', [path])).status(), path).toBe(400);
  }
  await expect(await store.get(`audio/${encodeURIComponent(`../${neighbour}`)}`)).not.toBeOK();
  const upload = `/device/${store.name}/audio/..%5C..%5Cx`;
  expect((await request.put(upload, { data: 'changed' })).status()).toBe(400);
  const badStore = await request.post(`/device/x%2F..%2F${store.name}/remove`, { data: ['audio'] });
  expect(badStore.status()).toBe(400);

  expect(store.text(neighbour)).toBe('untouched');
  expect(store.list()).toEqual(['audio/a.wav']);
});

test('other origins are refused', async ({ store }) => {
  const foreignHeaders = [
    { origin: 'http://127.0.0.1:1' },
    { origin: 'null' },
    { 'sec-fetch-site': 'cross-site' },
    { host: 'other.localhost' },
  ];
  for (const headers of foreignHeaders) {
    expect((await store.call('remove', ['audio'], headers)).status()).toBe(403);
    expect((await store.get('audio/a.wav', headers)).status()).toBe(403);
  }
  expect(store.list()).toEqual(['audio/a.wav']);
});

test('unknown calls and malformed bodies are refused', async ({ store }) => {
  expect((await store.call('constructor', [])).status()).toBe(404);
  expect((await store.call('remove', '["audio"')).status()).toBe(400);
});

test('only the page that opened a database last may write it, in order', async ({ store }) => {
  const patch = async (writer, revision, text) => {
    const blocks = [{ position: 0, base64: btoa(text) }];
    const sent = { writer, revision, fileBytes: text.length, blocks };
    return (await store.call('patchDatabase', [sent])).status();
  };
  await store.call('claimDatabase', ['first']);
  expect(await patch('first', 1, 'a long beginning')).toBe(200);
  await store.call('claimDatabase', ['second']);
  expect(await patch('second', 2, 'short')).toBe(200);
  expect(await patch('second', 1, 'overtaken')).toBe(409);
  expect(await patch('first', 3, 'stale')).toBe(409);
  expect(store.text('earwitness.db')).toBe('short');
});

test("a PDF has the job's page size, and runs no script", async ({ store }) => {
  const html = '<title>As written</title><script>document.title = "Scripted"</script>';
  await store.call('makeFolder', ['exports']);
  await store.call('print', [{ html, widthPt: 612, heightPt: 792 }, 'exports/a.pdf']);

  const pdf = store.text('exports/a.pdf');
  expect(pdf.match(/\/MediaBox \[.*?\]/g)).toEqual(['/MediaBox [0 0 612 792]']);
  expect(pdf).toContain('/Title (As written)');
});

test('a missing Chromium is reported with the setting that mends it', ({ store }) => {
  expect(() => findChromium({ PATH: store.pathOf('audio') })).toThrow(/set CHROMIUM/);
});

test('each load of the sample gets a whole new store, and the old one goes', async ({
  openApp,
  request,
}) => {
  const first = await openApp({ sample: true });
  const recordings = first.list('audio');
  expect(recordings.length).toBeGreaterThan(15);
  await request.post(`/device/${first.name}/remove`, { data: ['audio'] });

  const second = await openApp({ sample: true });
  expect(second.list('audio')).toEqual(recordings);
  await expect.poll(() => existsSync(first.pathOf(''))).toBe(false);
});
