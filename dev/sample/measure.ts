import { READ_MS } from '../../src/domain/audio/pcm';
import { createDetector } from '../../src/domain/metering/detector';
import { createLevelStats } from '../../src/domain/metering/levelStats';
import type { Detection, Settings, Span } from '../../src/types';
import type { SessionPlan } from './diary';
import { readsIn, roomLevels } from './levels';
import type { Random } from './random';
import type { SoundRead } from './sounds';

const READS_PER_SECOND = readsIn(1);

/** Puts a planned session through the real detector and statistics, so that its figures agree. */
export function measure(plan: SessionPlan, settings: Settings, random: Random) {
  const levels = roomLevels(plan.reads, random);
  let handMarkRead = -1;
  for (const { firstRead, levels: added, markedByHand } of plan.disturbances) {
    levels.set(
      added.map((db, read) => Math.max(db, levels[firstRead + read])),
      firstRead,
    );
    if (markedByHand) {
      handMarkRead = firstRead + Math.floor(added.length / 2);
    }
  }

  const detections: (Detection & { markedByHand: boolean })[] = [];
  const detector = createDetector(settings, {
    opened: (detection, markedByHand) => detections.push({ ...detection, markedByHand }),
    grew: (detection, markedByHand) =>
      (detections[detections.length - 1] = { ...detection, markedByHand }),
    closed: () => {},
  });
  const stats = createLevelStats();
  const tenthsBySecond = new Uint16Array(plan.reads / READS_PER_SECOND);
  for (let read = 0; read < plan.reads; read++) {
    const tenths = Math.round(levels[read] * 10);
    const second = Math.floor(read / READS_PER_SECOND);
    tenthsBySecond[second] = Math.max(tenthsBySecond[second], tenths);
    const level = { startMs: read * READ_MS, db: tenths / 10 };
    stats.addLevel(level);
    detector.add(level);
    if (read === handMarkRead) {
      detector.markByHand();
    }
  }

  const latestAt = (read: number) => plan.disturbances.findLast(each => each.firstRead <= read);

  return {
    detections,
    tenthsBySecond,
    figures: stats.figures(),
    sourceOf: ({ startMs }: Detection) => latestAt(startMs / READ_MS)!.source,
    /** What the microphone heard, before calibration. */
    soundOf: ({ startMs, endMs }: Span) =>
      Array.from({ length: (endMs - startMs) / READ_MS }, (_, index): SoundRead => {
        const read = startMs / READ_MS + index;
        const latest = latestAt(read);
        return {
          timbre: latest?.levels[read - latest.firstRead] ? latest.source : 'room',
          db: levels[read] - plan.calibrationOffsetDb,
        };
      }),
  };
}
