import type { Profile, QuietWindow } from '../../types';
import { WEEKDAYS } from './quietHours';
import { MIDNIGHT, sameWindows } from './quietRules';

interface BuildingHours {
  /** When noisy work is usually allowed: at most one window a day. */
  permitted: QuietWindow[];
  status: 'law' | 'guidance';
  /** What they apply to, in English, for the resident. */
  scope: string;
}

function hours(
  status: BuildingHours['status'],
  scope: string,
  weekdays: string,
  saturday: string,
  sunday?: string,
): BuildingHours {
  const permitted = WEEKDAYS.flatMap(weekday => {
    const times = weekday === 0 ? sunday : weekday === 6 ? saturday : weekdays;
    const [start, end] = times?.split('–') ?? [];
    return times ? { weekday, start, end } : [];
  });
  return { permitted, status, scope };
}

const ENGLISH = hours(
  'guidance',
  'What English councils usually ask of sites.',
  '08:00–18:00',
  '08:00–13:00',
);
const STATE_RULE = 'The state’s rule for building noise.';

/** Only hours that were checked against a source, which docs/quiet-hours.md names. */
const BY_PLACE: Record<string, BuildingHours | undefined> = {
  'AU-NSW': hours('guidance', 'The state’s guideline for sites.', '07:00–18:00', '08:00–13:00'),
  'AU-NT': hours(
    'guidance',
    'The territory’s guideline for sites.',
    '07:00–19:00',
    '07:00–19:00',
    '09:00–18:00',
  ),
  'AU-QLD': hours('law', STATE_RULE, '06:30–18:30', '06:30–18:30'),
  'AU-SA': hours('law', STATE_RULE, '07:00–19:00', '07:00–19:00'),
  'AU-TAS': hours('law', 'For machinery on a site.', '07:00–18:00', '08:00–18:00', '10:00–18:00'),
  'AU-VIC': hours(
    'law',
    'For work on homes, as of 2018. Large sites have shorter hours.',
    '07:00–20:00',
    '09:00–20:00',
    '09:00–20:00',
  ),
  'AU-WA': hours('law', STATE_RULE, '07:00–19:00', '07:00–19:00'),
  DE: hours(
    'law',
    'For listed machines in residential areas (32. BImSchV).',
    '07:00–20:00',
    '07:00–20:00',
  ),
  'GB-ENG': ENGLISH,
  'GB-SCT': hours(
    'guidance',
    'What one Scottish council asks of sites.',
    '07:00–19:00',
    '07:00–12:00',
  ),
  'GB-WLS': ENGLISH,
  PL: hours('guidance', 'Typical house rules.', '08:00–20:00', '09:00–14:00'),
};

/** Null where each town sets its own, or none were checked. */
export const buildingHoursOf = ({ country, region }: Pick<Profile, 'country' | 'region'>) =>
  BY_PLACE[`${country}-${region}`] ?? BY_PLACE[country] ?? null;

/** The rest of the week, as quiet hours. */
export function windowsOutside({ permitted }: BuildingHours): QuietWindow[] {
  const on = (weekday: number) => permitted.find(window => window.weekday === weekday % 7);
  return WEEKDAYS.flatMap(weekday => {
    const [today, tomorrow] = [on(weekday), on(weekday + 1)];
    if (today) {
      return { weekday, start: today.end, end: tomorrow?.start ?? MIDNIGHT };
    }
    const allDay = { weekday, start: MIDNIGHT, end: MIDNIGHT };
    return tomorrow ? [allDay, { ...tomorrow, start: MIDNIGHT, end: tomorrow.start }] : allDay;
  });
}

/** Whether these quiet hours are all the time outside the region's building hours. */
export function followsBuildingHours(quietHours: QuietWindow[], profile: Profile) {
  const building = buildingHoursOf(profile);
  return !!building && sameWindows(windowsOutside(building), quietHours);
}
