import { writeFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import sirv from 'sirv';
import type { Plugin } from 'vite';
import type { PrintJob } from '../../src/types';
import { createZipArchives } from '../standIns/zipArchives';
import { printPdf } from './chromium';
import { claimDatabase, patchDatabase } from './databaseFile';
import { createDiskFiles } from './diskFiles';
import { assertOwnPage, fileInStore, Refusal, storeFolder } from './guards';
import { type DatabasePatch, DEVICE_ROUTE, SAMPLE_IN_USE } from './protocol';
import { createSampleStores } from './sampleStores';

type SampleStores = ReturnType<typeof createSampleStores>;

const callsOn = (folder: string, samples: SampleStores) => ({
  ...createDiskFiles(folder),
  ...createZipArchives(createDiskFiles(folder)),
  createSample: samples.create,
  claimDatabase: (writer: string) => claimDatabase(folder, writer),
  patchDatabase: (patch: DatabasePatch) => patchDatabase(folder, patch),
  print: async (job: PrintJob, path: string) =>
    writeFile(fileInStore(folder, path), await printPdf(job)),
});

export type DeviceCalls = ReturnType<typeof callsOn>;

/** Gives the page what a browser lacks: a disk, ZIP files and a PDF printer. */
export function devicePlugin(dataFolder: string): Plugin {
  const samples = createSampleStores(dataFolder);
  const serveFile = sirv(dataFolder, { dev: true, extensions: [] });

  async function respond(request: IncomingMessage, response: ServerResponse) {
    assertOwnPage(request);
    const [, store, ...rest] = decodeURI(request.url!.split('?')[0]).split('/');
    const folder = storeFolder(dataFolder, store);
    const target = rest.join('/');
    if (request.method === 'GET') {
      fileInStore(folder, target);
      return serveFile(request, response);
    }
    if (request.method === 'PUT') {
      await writeFile(fileInStore(folder, target), request);
      return response.end();
    }
    const calls = callsOn(folder, samples);
    if (request.method !== 'POST' || !Object.hasOwn(calls, target)) {
      throw new Refusal(404, `There is no such call: ${request.method} ${target}`);
    }
    const args = await json(request).catch(() => null);
    if (!Array.isArray(args)) {
      throw new Refusal(400, 'The body must be a JSON array of arguments.');
    }
    const result = await Reflect.apply(calls[target as keyof DeviceCalls], null, args);
    response.end(Buffer.isBuffer(result) ? result : JSON.stringify(result ?? null));
  }

  return {
    name: 'earwitness-device',
    configureServer({ middlewares, httpServer, ws }) {
      httpServer?.once('listening', samples.sweep).once('close', samples.sweep);
      ws.on(SAMPLE_IN_USE, (store, { socket }) =>
        socket.once('close', () => samples.discard(String(store))),
      );
      middlewares.use(DEVICE_ROUTE, (request, response) =>
        respond(request, response).catch(error => {
          if (response.headersSent) {
            response.destroy();
          } else {
            const status = error instanceof Refusal ? error.status : 500;
            response.writeHead(status, { 'Content-Type': 'text/plain' }).end(error.message);
          }
        }),
      );
    },
  };
}
