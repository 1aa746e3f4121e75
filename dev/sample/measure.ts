import { READ_MS } from '../../src/domain/audio/pcm';
import { createDetector } from '../../src/domain/metering/detector';
import { createLevelStats } from '../../src/domain/metering/levelStats';
import type { Detection, Settings, Span } from '../../src/types';
import { readsIn, roomLevels } from './levels';
import type { SessionPlan } from './nights';
import type { Random } from './random';
import type { SoundRead, Timbre } from './sounds';

const READS_PER_SECOND = readsIn(1);

/** Puts a planned session through the real detector and statistics, so that its figures agree. */
export function measure(plan: SessionPlan, settings: Settings, random: Random) {
  const levels = roomLevels(plan.reads, random);
  const timbres = new Map<number, Timbre>();
  for (const { timbre, firstRead, levels: added } of plan.noises) {
    added.forEach((db, index) => {
      if (db > levels[firstRead + index]) {
        levels[firstRead + index] = db;
        timbres.set(firstRead + index, timbre);
      }
    });
  }

  const stats = createLevelStats();
  const detections = new Map<number, Detection>();
  function keep(detection: Detection) {
    detections.set(detection.startMs, detection);
    stats.leaveOutOfBackground(detection);
  }
  const detector = createDetector(settings, { opened: keep, grew: keep, closed: () => {} });
  const tenthsBySecond = new Uint16Array(plan.reads / READS_PER_SECOND);
  for (let read = 0; read < plan.reads; read++) {
    const tenths = Math.round(levels[read] * 10);
    const second = Math.floor(read / READS_PER_SECOND);
    tenthsBySecond[second] = Math.max(tenthsBySecond[second], tenths);
    const level = { startMs: read * READ_MS, db: tenths / 10 };
    stats.addLevel(level);
    detector.add(level);
  }

  const timbreAt = (ms: number) => timbres.get(ms / READ_MS) ?? 'room';

  return {
    detections: [...detections.values()],
    tenthsBySecond,
    figures: stats.figures(),
    timbreAt,
    /** What the microphone heard, before calibration. */
    soundOf: ({ startMs, endMs }: Span) =>
      Array.from({ length: (endMs - startMs) / READ_MS }, (_, index): SoundRead => {
        const ms = startMs + index * READ_MS;
        return { timbre: timbreAt(ms), db: levels[ms / READ_MS] - plan.calibrationOffsetDb };
      }),
  };
}
