import type { Account, AccountChange } from '../../types';

export interface AccountProps {
  /** Incidents, or an entry that is being written. At least one. */
  holders: (Account & { id: string })[];
  onChange(ids: string[], change: AccountChange): void;
}
