import type { Steps } from '../../domain/sounds/steps';

const SLICE_MS = 40;

/** Lets the screen draw and take taps between slices of long work. */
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
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceBeganAt = Date.now();
    }
  }
  return step.value;
}
