import { Buffer } from 'buffer';
import type { Files } from '../../src/types';

const BLOCK_BYTES = 2 ** 20;

export async function* blocksOf(files: Files, path: string, start: number, end: number) {
  for (let position = start; position < end; position += BLOCK_BYTES) {
    const length = Math.min(BLOCK_BYTES, end - position);
    yield Buffer.from(await files.read(path, position, length), 'base64');
  }
}

export async function appendBlocks(files: Files, path: string, bytes: Uint8Array) {
  for (let position = 0; position < bytes.length; position += BLOCK_BYTES) {
    const block = bytes.subarray(position, position + BLOCK_BYTES);
    await files.append(path, Buffer.from(block).toString('base64'));
  }
}
