import { homeOf } from '../../src/documents';
import { emptyProfile } from '../../src/domain/profile/emptyProfile';

test.each([
  ['DE', 'Weserstraße 12, 12047 Berlin', '4B', 'Weserstraße 12, Wohnung 4B, 12047 Berlin'],
  ['US', '14, Elm Ln, Austin, TX 78704', 'Apt #4', '14, Elm Ln, Apt #4, Austin, TX 78704'],
  ['GB', 'flat 4b,\n12 Albion Road,\nLondon', '4B', 'flat 4b, 12 Albion Road, London'],
  ['GB', '4 Albion Road\nLondon', '4', 'Flat 4, 4 Albion Road, London'],
])('%s: %j with the unit %j', (country, address, unit, home) => {
  expect(homeOf({ ...emptyProfile(country), address, unit })).toBe(home);
});
