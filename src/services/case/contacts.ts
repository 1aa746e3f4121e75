import type { Database } from '../../database';
import { addresseesOf } from '../../documents';
import { placeOf } from '../../domain/profile/countries';
import type { Contact, ContactRole, Profile } from '../../types';
import type { Core } from '../core';
import { createPreferences } from '../settings/preferences';

/** Everyone who can be written to where the resident lives. */
export function addresseesFor(profile: Profile) {
  const { country, region } = placeOf(profile);
  return addresseesOf(country, region);
}

/** Who the profile's recipient is: the contact last written to. */
export function recipientRoleOf(profile: Profile) {
  const addressees = addresseesFor(profile);
  const [{ role }] = [profile.usAddressee, profile.addressee, 'HOA', 'landlord'].flatMap(wanted =>
    addressees.filter(({ value }) => value === wanted),
  );
  return role;
}

function roleFields(role: ContactRole, profile: Profile): Partial<Profile> {
  const value = addresseesFor(profile).find(each => each.role === role)?.value ?? null;
  return value === 'HOA' || value === 'municipal'
    ? { usAddressee: value, addressee: null }
    : { usAddressee: null, addressee: value };
}

/** The recipient's name and address lie in the profile, and all else in the table of contacts. */
export function contactOf(database: Database, profile: Profile, role: ContactRole): Contact {
  const { recipientName: name, recipientAddress: address } = profile;
  const stored = database.contacts.find(role);
  return role === recipientRoleOf(profile) ? { ...stored, name, address } : stored;
}

export function createContacts(core: Core) {
  const { database } = core;
  const { saveProfile } = createPreferences(core);
  const profile = core.stores.profile.getState;

  /** Makes this contact the profile's recipient. The one before keeps its name and address. */
  function turnTo(role: ContactRole) {
    const before = recipientRoleOf(profile());
    if (role !== before) {
      database.contacts.save(contactOf(database, profile(), before));
      const { name: recipientName, address: recipientAddress } = database.contacts.find(role);
      saveProfile({ ...roleFields(role, profile()), recipientName, recipientAddress });
    }
  }

  return {
    turnTo,

    save(role: ContactRole, changes: Partial<Omit<Contact, 'role'>>) {
      const contact = { ...contactOf(database, profile(), role), ...changes };
      database.contacts.save(contact);
      if (role === recipientRoleOf(profile())) {
        saveProfile({ recipientName: contact.name, recipientAddress: contact.address });
      }
    },

    /** Says who the profile's recipient is. A contact that already has a name is never overwritten. */
    identifyRecipient(role: ContactRole) {
      if (database.contacts.find(role).name) {
        turnTo(role);
      } else {
        saveProfile(roleFields(role, profile()));
      }
    },
  };
}

export type Contacts = ReturnType<typeof createContacts>;
