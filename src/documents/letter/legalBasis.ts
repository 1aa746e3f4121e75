import { everyDay, quietMsOf } from '../../domain/hours/quietHours';
import type { Incident, LetterChoice } from '../../types';
import { fill } from '../language/fill';
import { localeOf } from '../language/locale';
import { type Law, LETTERS, lookUp } from './catalogue';
import { kindsOf, sentences } from './narrative';

/** The app speaks English to the resident, whatever the letter's language. */
const APP_LOCALE = localeOf('GB');

/** Whether a law has to give way for these incidents, and what to tell the resident. */
function fitOf(law: Law, incidents: Incident[], { country, addressee }: LetterChoice) {
  const isMost = (some: Incident[]) => some.length * 2 > incidents.length;
  const isExcluded = ({ noiseType }: Incident) => law.excludes.includes(noiseType ?? 'other');
  const excluded = incidents.filter(isExcluded);
  const kinds = kindsOf(excluded, APP_LOCALE);
  const bodies = excluded.flatMap(
    ({ noiseType }) => LETTERS[country].writeInstead[noiseType ?? 'other'] ?? [],
  );
  // A lease or covenant can reach noise that the law leaves out, so that letter is still worth sending.
  const how = addressee === 'landlord' || addressee === 'HOA' ? 'as well' : 'instead';
  const others = APP_LOCALE.list(Array.from(new Set(bodies)));

  if (isMost(excluded)) {
    return {
      givesWay: true,
      remark: `Most of these incidents are ${kinds}, which the usual legal basis does not cover, so the letter uses general wording. Consider writing to ${others} ${how}.`,
    };
  }
  const nights = law.night && everyDay(law.night);
  if (
    nights &&
    isMost(incidents.filter(incident => isExcluded(incident) || quietMsOf(incident, nights) === 0))
  ) {
    return {
      givesWay: true,
      remark:
        'The usual legal basis covers only the night, and most of these incidents fall outside it, so the letter uses general wording.',
    };
  }
  return {
    givesWay: false,
    remark: kinds && `This law does not cover the ${kinds} in your log. For that, try ${others}.`,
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
  const { givesWay, remark } = fitOf(law, incidents, choice);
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
