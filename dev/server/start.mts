import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { devicePlugin } from './devicePlugin';

const { port } = parseArgs({ options: { port: { type: 'string' } } }).values;

const server = await createServer({
  configFile: 'dev/vite.config.mts',
  plugins: [devicePlugin(resolve(process.env.EARWITNESS_DATA || '.dev-data'))],
  server: port ? { port: Number(port), strictPort: true } : {},
});
await server.listen();
server.printUrls();
console.log(`  ➜  Sample:  ${server.resolvedUrls?.local[0]}?sample`);

// Closing the server clears the sample stores away.
process.on('SIGINT', () => server.close().finally(() => process.exit()));
