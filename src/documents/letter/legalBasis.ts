import { everyDay, quietMsOf } from '../../domain/quietHours';
import type { Country, Incident, LetterChoice } from '../../types';
import { fill } from '../language/fill';
import { localeOf } from '../language/locale';
import { type Law, LETTERS, lookUp } from './catalogue';
import { kindsOf, sentences } from './narrative';

/** The app speaks English to the resident, whatever the letter's language. */
const APP_LOCALE = localeOf('GB');

/** Whether a law has to give way for these incidents, and what to tell the resident. */
function fitOf(law: Law, incidents: Incident[], country: Country) {
  const isMost = (some: Incident[]) => some.length * 2 > incidents.length;
  const excluded = incidents.filter(({ noiseType }) => law.excludes.includes(noiseType));
  const kinds = kindsOf(excluded, APP_LOCALE);
  const bodies = excluded.flatMap(
    ({ noiseType }) => LETTERS[country].writeInstead[noiseType] ?? [],
  );
  const instead = APP_LOCALE.list(Array.from(new Set(bodies)));

  if (isMost(excluded)) {
    return {
      givesWay: true,
      remark: `Most of these incidents are ${kinds}, which the usual legal basis does not cover, so the letter uses general wording. Consider writing to ${instead} instead.`,
    };
  }
  const nights = law.night && everyDay(law.night);
  if (nights && isMost(incidents.filter(incident => quietMsOf(incident, nights) === 0))) {
    return {
      givesWay: true,
      remark:
        'Most of these incidents were in the daytime and the usual legal basis covers only the night, so the letter uses general wording.',
    };
  }
  return {
    givesWay: false,
    remark: kinds && `This basis does not cover the ${kinds} in your log: take that to ${instead}.`,
  };
}

/** The letter's legal paragraph as `text`, with a title and a caveat for the resident. */
export function legalBasisOf(choice: LetterChoice, incidents: Incident[]) {
  const { template, region } = lookUp(choice);
  const regionalLaw = template.lawKind === 'housing' ? region?.housing : region?.noise;
  const law = regionalLaw ?? template.nationalLaw;
  const general = (reason: string) => ({
    ...template.general,
    caveat: sentences([reason, template.general.caveat, template.caveat]),
  });

  if (!law) {
    return general(
      region
        ? `No provision has been checked for ${region.name}, so the letter uses general wording.`
        : 'The letter uses general wording until you choose where you live.',
    );
  }
  const { givesWay, remark } = fitOf(law, incidents, choice.country);
  if (givesWay) {
    return general(remark);
  }
  const { title, citation = '', topic = '', remedy = '' } = law;
  return {
    title,
    text: fill(template.legalBasisText, {
      citation,
      topic,
      remedy,
      regionName: region?.name ?? '',
    }),
    caveat: sentences([template.caveat, law.caveat, remark]),
  };
}
