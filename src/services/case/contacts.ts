import type { Contact, ContactRole } from '../../types';
import type { Core } from '../core';

/** The contact last written to has its name and address in the profile. The others lie in their table. */
export function createContacts({ database, stores }: Core) {
  function lastRole(): ContactRole {
    const { country, addressee, usAddressee } = stores.profile.getState();
    const usRole = usAddressee === 'municipal' ? 'authority' : 'association';
    return country === 'US' ? usRole : (addressee ?? 'landlord');
  }

  function find(role: ContactRole): Contact {
    const { recipientName: name, recipientAddress: address } = stores.profile.getState();
    return { ...database.contacts.find(role), ...(role === lastRole() && { name, address }) };
  }

  return { lastRole, find };
}
