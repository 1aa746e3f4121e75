import { resolve } from 'node:path';
import { createServer } from 'vite';
import { devicePlugin } from './devicePlugin';

export async function serveDevEntry(dataFolder: string, port?: string) {
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    plugins: [devicePlugin(resolve(dataFolder))],
    server: port ? { port: Number(port), strictPort: true } : {},
  });
  return server.listen();
}
