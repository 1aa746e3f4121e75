import type { Core } from '../core';

/** A path that cannot be removed now stays listed for the next launch. */
export async function removeLoose({ device, database }: Core, path: string) {
  try {
    await device.files.remove(path);
    database.looseFiles.forget(path);
  } catch {}
}

/**
 * Makes a file or folder that a failure or a kill never leaves half done: it counts as loose until
 * `adopt` has given it its rows, which happens in one transaction.
 */
export async function writeAtomically<Made>(
  core: Core,
  path: string,
  make: () => Promise<Made>,
  adopt: (made: Made) => void,
) {
  const { database } = core;
  database.looseFiles.add(path);
  let made: Made;
  try {
    made = await make();
    database.transaction(() => {
      adopt(made);
      database.looseFiles.forget(path);
    });
  } catch (error) {
    await removeLoose(core, path);
    throw error;
  }
  return made;
}
