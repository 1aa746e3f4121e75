import { parseArgs } from 'node:util';
import { serveDevEntry } from './serve.mts';

const { port } = parseArgs({ options: { port: { type: 'string' } } }).values;

const server = await serveDevEntry(process.env.EARWITNESS_DATA || '.dev-data', port);
server.printUrls();
console.log(`  ➜  Sample:  ${server.resolvedUrls?.local[0]}?sample`);

// Closing the server clears the sample stores away.
process.on('SIGINT', () => server.close().finally(() => process.exit()));
