import { everyDay, quietMsOf } from '../../domain/hours/quietHours';
import type { Caution, Disturbance, Evidence, Profile } from '../../types';
import { fill } from '../language/fill';
import { kindsOf } from './account';
import type { FoundLetter } from './catalogue';
import type { Edition, Law } from './templateTypes';
import { cautionOf, remarksOf, type Wording } from './wording';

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

/** The first of a letter's laws that protects this resident, and whether their tenure could change it. */
function lawFor({ template, laws, addressee }: FoundLetter, profile: Profile) {
  const tenure = profile.tenure ?? addressee.impliedTenure;
  const candidates = template.laws.flatMap(key => laws[key] ?? []);
  const hangsOnTenure = !profile.tenure && candidates.some(each => each.tenure);
  return {
    law: candidates.find(each => !each.tenure || each.tenure === tenure),
    tenureRemark: hangsOnTenure && (tenure ? 'assumesTenant' : 'noTenure'),
  };
}

/** The law that fits the resident and the diary, or else the wording that cites nothing. */
export function legalBasisOf(
  found: FoundLetter,
  { disturbances, profile }: Evidence,
  wording: Wording,
): LegalBasis {
  const { template, edition, region } = found;
  const { general } = found.addressee;
  if (template.laws.length === 0) {
    return { title: '', text: '', cautions: [] };
  }
  const { law, tenureRemark } = lawFor(found, profile);
  if (!law) {
    const lacksRegion = edition.regions.length > 0 && !region;
    return { ...general, cautions: remarksOf(wording, lacksRegion && 'noRegion') };
  }

  const { leftOut, givesWay, isMostlyLeftOut } = fitOf(law, disturbances);
  const aboutLeftOut = (key: string) =>
    law.only
      ? remarksOf(wording, 'notBarking')
      : [cautionOf(wording, each => leftOutText(key, leftOut, edition, each))];
  if (givesWay) {
    const why = isMostlyLeftOut ? aboutLeftOut('givesWay') : remarksOf(wording, 'night');
    return { ...general, cautions: why };
  }
  const hasUnnamed = disturbances.some(({ noiseType }) => !noiseType);
  return {
    title: law.title,
    text: law.text ?? template.legalBasisText,
    law,
    cautions: [
      ...(law.caveat ? [{ english: law.caveat, translated: law.translatedCaveat ?? null }] : []),
      ...(leftOut.length > 0 ? aboutLeftOut('partly') : []),
      ...remarksOf(wording, hasUnnamed && 'unnamed', tenureRemark),
    ],
  };
}
