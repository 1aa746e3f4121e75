import type { Evidence } from '../../types';
import type { Core } from '../core';

/** Whom the documents are for, and what has been done so far. */
export function caseFactsOf({ stores }: Core): Pick<Evidence, 'recipient' | 'history'> {
  const { recipientName: name, recipientAddress: address } = stores.profile.getState();
  return { recipient: { role: 'landlord', name, address, reference: '' }, history: [] };
}
