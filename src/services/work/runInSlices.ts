import type { Steps } from '../../domain/work/steps';

const SLICE_MS = 40;

/** Lets the screen draw and take taps, and a running session empty its buffers. */
export const letOthersRun = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** Lets others run between slices of long work. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  onProgress?: (done: number) => void,
) {
  let sliceBeganAt = Date.now();
  let progress = 0;
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    progress = step.value ?? progress;
    if (Math.abs(Date.now() - sliceBeganAt) >= SLICE_MS) {
      onProgress?.(progress);
      await letOthersRun();
      sliceBeganAt = Date.now();
    }
  }
  return step.value;
}
