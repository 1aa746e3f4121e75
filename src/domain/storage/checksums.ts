export const CHECKSUMS_FILE = 'SHA256SUMS';

export interface Checksum {
  /** Relative to the list. */
  path: string;
  sha256: string;
}

/** The list that `sha256sum -c` checks. */
export const formatChecksums = (checksums: Checksum[]) =>
  checksums.map(({ path, sha256 }) => `${sha256}  ${path}\n`).join('');
