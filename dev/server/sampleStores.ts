import { randomUUID } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import initSqlJs from 'sql.js';
import { FOLDERS } from '../../src/domain/storage/folders';
import { systemClock } from '../../src/domain/time/timestamps';
import type { Clock, Country } from '../../src/types';
import { latestMorning, seedSample } from '../sample';
import { PROFILES } from '../sample/people';
import { clockIn } from '../sample/places';
import { connectSqlJs } from '../standIns/sqlJs';
import { DATABASE_ON_DISK, type SampleRequest } from './protocol';

/** The number is the process that made it: two dev servers may share a data folder. */
const SAMPLE_STORE = /^sample\.(\d+)\.[\da-f-]{36}$/;

function isRunning(pid: number) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Throw-away stores. The nights are generated once, and each page load gets its own copy. */
export function createSampleStores(dataFolder: string) {
  const originals = new Map<string, ReturnType<typeof generate>>();

  function newFolder() {
    const folder = join(dataFolder, `sample.${process.pid}.${randomUUID()}`);
    mkdirSync(join(folder, FOLDERS.audio), { recursive: true });
    return folder;
  }

  async function generate(country: Country, clock: Clock) {
    const database = new (await initSqlJs()).Database();
    const sql = connectSqlJs(database);
    const folder = newFolder();
    seedSample(sql, {
      clock,
      profile: PROFILES[country],
      writeAudio: (path, wav) => writeFileSync(join(folder, path), wav),
    });
    const databaseBytes = sql.snapshot();
    database.close();
    return { audioFolder: join(folder, FOLDERS.audio), databaseBytes };
  }

  async function originalFor({ nowMs, country }: SampleRequest) {
    // A test may have set the page's clock to another time.
    const clock = clockIn(country, { ...systemClock, now: () => nowMs });
    const key = `${latestMorning(clock)} ${country}`;
    const known = originals.get(key);
    const original =
      known && existsSync((await known).audioFolder) ? known : generate(country, clock);
    originals.set(key, original);
    return original;
  }

  function discard(store: string) {
    if (SAMPLE_STORE.test(store)) {
      rmSync(join(dataFolder, store), { recursive: true, force: true, maxRetries: 3 });
    }
  }

  return {
    discard,

    async create(request: SampleRequest) {
      const { audioFolder, databaseBytes } = await originalFor(request);
      const folder = newFolder();
      writeFileSync(join(folder, DATABASE_ON_DISK), databaseBytes);
      // Hard links take no space, and the app never rewrites a saved session's file.
      for (const name of readdirSync(audioFolder)) {
        linkSync(join(audioFolder, name), join(folder, FOLDERS.audio, name));
      }
      return basename(folder);
    },

    /** Discards this server's samples, and those that a killed one left. */
    sweep() {
      for (const store of existsSync(dataFolder) ? readdirSync(dataFolder) : []) {
        const pid = Number(SAMPLE_STORE.exec(store)?.[1]);
        if (pid && (pid === process.pid || !isRunning(pid))) {
          discard(store);
        }
      }
    },
  };
}
