import type { Evidence } from '../../types';
import type { Core } from '../core';
import { contactOf, recipientRoleOf } from './contacts';

/** Whom the documents are for, and what has been done so far. */
export function caseFactsOf({ database, stores }: Core): Pick<Evidence, 'recipient' | 'history'> {
  const profile = stores.profile.getState();
  return {
    recipient: contactOf(database, profile, recipientRoleOf(profile)),
    history: database.caseEvents.all(),
  };
}
