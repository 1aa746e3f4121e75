const REASONS = {
  notABackup:
    'This file is not an Earwitness backup. Look for a ZIP file whose name starts with “earwitness-backup”.',
  cutShort: 'This file is cut short. Copy or download it again, in full.',
  altered: 'This backup has been damaged or changed since it was made. Try another copy.',
  newer: 'This backup is from a newer version of Earwitness. Update the app, then try again.',
  unsafePath: 'This file names a place outside its own folder, which no Earwitness backup does.',
};

/** Why a file cannot be restored, in words for the resident. */
export class BackupRefusal extends Error {
  constructor(reason: keyof typeof REASONS) {
    super(REASONS[reason]);
  }
}
