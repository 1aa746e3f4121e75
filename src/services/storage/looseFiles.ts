import type { Core } from '../core';

/** A path that cannot be removed now stays listed for the next launch. */
export async function removeLoose({ device, db }: Core, path: string) {
  try {
    await device.files.remove(path);
    db.looseFiles.forget(path);
  } catch {}
}

/**
 * Makes a file or folder that a failure or a kill never leaves half done: it counts as loose until
 * `adopt` has given it its rows, which happens in one transaction.
 */
export async function makeWhole<Made>(
  core: Core,
  path: string,
  make: () => Promise<Made>,
  adopt: (made: Made) => void,
) {
  const { db, stores } = core;
  db.looseFiles.add(path);
  let made: Made;
  try {
    made = await make();
    db.transaction(() => {
      adopt(made);
      db.looseFiles.forget(path);
    });
  } catch (error) {
    await removeLoose(core, path);
    throw error;
  }
  stores.revision.bump();
  return made;
}
