import { everyDay, quietMsOf } from '../../domain/hours/quietHours';
import type { Caution, Disturbance, Evidence } from '../../types';
import { fill } from '../language/fill';
import { kindsOf } from './account';
import type { FoundLetter } from './catalogue';
import type { Edition, Law } from './templateTypes';
import { cautionOf, type Wording } from './wording';

interface LegalBasis {
  title: string;
  /** The legal paragraph, still to be filled. */
  text: string;
  /** Missing when the letter cites nothing. */
  law?: Law;
  cautions: Caution[];
}

/** Noise that is not named yet counts neither as covered nor as left out. */
function fitOf({ excludes, only, night }: Law, disturbances: Disturbance[]) {
  const nights = night && everyDay(night);
  const isLeftOut = ({ noiseType }: Disturbance) =>
    noiseType && (only ? !only.includes(noiseType) : excludes?.includes(noiseType));
  const outside = new Set(
    disturbances.filter(each => isLeftOut(each) || (nights && quietMsOf(each, nights) === 0)),
  );
  const covered = disturbances.filter(each => each.noiseType && !outside.has(each));
  const leftOut = disturbances.filter(isLeftOut);
  return {
    leftOut,
    givesWay: outside.size > covered.length,
    isMostlyLeftOut: leftOut.length * 2 > outside.size + covered.length,
  };
}

/** Says which noise a law leaves out, and who deals with it. */
function leftOutText(key: string, leftOut: Disturbance[], edition: Edition, wording: Wording) {
  const { words, locale } = wording;
  const types = leftOut.flatMap(({ noiseType }) => noiseType ?? []);
  const bodies = new Set(types.flatMap(type => edition.writeInstead[type] ?? []));
  return fill(words.fit[key], {
    kinds: kindsOf(types, wording),
    bodies: locale.list(Array.from(bodies, body => words.bodies[body])),
  });
}

/** The law that fits the resident and the diary, or else the wording that cites nothing. */
export function legalBasisOf(
  { template, laws, general, edition, region }: FoundLetter,
  { disturbances, profile }: Evidence,
  wording: Wording,
): LegalBasis {
  const remarks = (...keys: (string | false | undefined)[]) =>
    keys.flatMap(key => (key ? cautionOf(wording, ({ words }) => words.fit[key]) : []));
  if (template.laws.length === 0) {
    return { title: '', text: '', cautions: [] };
  }
  const law = template.laws
    .flatMap(key => laws[key] ?? [])
    .find(({ tenure }) => !tenure || tenure === (profile.tenure ?? 'tenant'));
  if (!law) {
    return { ...general, cautions: remarks(edition.regions.length > 0 && !region && 'noRegion') };
  }

  const { leftOut, givesWay, isMostlyLeftOut } = fitOf(law, disturbances);
  const aboutLeftOut = (key: string) =>
    law.only
      ? remarks('notBarking')
      : [cautionOf(wording, each => leftOutText(key, leftOut, edition, each))];
  if (givesWay) {
    return { ...general, cautions: isMostlyLeftOut ? aboutLeftOut('givesWay') : remarks('night') };
  }
  return {
    title: law.title,
    text: law.text ?? template.legalBasisText,
    law,
    cautions: [
      ...(law.caveat ? [{ english: law.caveat, translated: law.translatedCaveat ?? null }] : []),
      ...(leftOut.length > 0 ? aboutLeftOut('partly') : []),
      ...remarks(
        disturbances.some(({ noiseType }) => !noiseType) && 'unnamed',
        law.tenure && !profile.tenure && 'assumesTenant',
      ),
    ],
  };
}
