import type { Country, Profile } from '../../types';

export const emptyProfile = (country: Country): Profile => ({
  fullName: '',
  address: '',
  unit: '',
  sourceDescription: '',
  recipientName: '',
  recipientAddress: '',
  country,
  usState: null,
  usAddressee: null,
  region: null,
  addressee: null,
  prefersEnglish: false,
  town: '',
  phone: '',
  email: '',
  tenure: null,
  noiseSince: null,
  householdEffect: '',
  phonePlace: '',
});
