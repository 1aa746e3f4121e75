import { isDiskFull } from '../../database/errors';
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
    // Otherwise a power cut could keep the file and lose its listing.
    database.checkpoint();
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

/** Deletes rows and their files. The files are loose once the rows go, so recovery can finish. */
export async function removeWithFiles(
  { device, database }: Core,
  paths: string[],
  removeRows: () => void,
) {
  const removeFiles = () => Promise.all(paths.map(path => device.files.remove(path)));

  function commit() {
    database.transaction(() => {
      removeRows();
      paths.forEach(database.looseFiles.add);
    });
    database.checkpoint();
  }

  try {
    commit();
  } catch (error) {
    if (!isDiskFull(error)) {
      throw error;
    }
    // The database needs the room that the files leave.
    await removeFiles();
    commit();
  }
  await removeFiles();
  database.unannounced(() => paths.forEach(database.looseFiles.forget));
}
