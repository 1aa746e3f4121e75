import type { Evidence, Export } from '../../types';
import { loudestPartsOf } from '../audio/clips';
import { type AudioPart, sliceParts } from '../audio/parts';
import { wavBytesOf } from '../audio/wav';
import { totalLength } from '../time/spans';
import { epochMsOf, MINUTE_MS } from '../time/timestamps';
import { type Candidate, weightiestSpread } from './candidates';

/** Encoding adds a third, and most mail services stop at 25 MB. */
export const EMAIL_BYTES = 18e6;
const EMAIL_RECORDING_MS = 30_000;
const EMAIL_RECORDINGS = 12;

/** An iPhone maps a whole file into memory to work out its checksum. */
const MAX_RECORDING_MS = 30 * MINUTE_MS;

export type PackKind = 'email' | 'everything';
export type PackDocument = 'letter' | 'report' | 'csv';

/** All that could be sent. */
export interface PackContents {
  evidence: Evidence;
  letter: Export | null;
  candidates: Candidate[];
}

export interface PackChoice {
  kind: PackKind;
  documents: PackDocument[];
  /** These two hold ids of disturbances. */
  recordingIds: string[];
  uncutIds: string[];
}

/** A letter that counts other incidents than its report, or names them otherwise, discredits both. */
export function isLetterCurrent({ evidence: { incidents }, letter }: PackContents) {
  if (!letter) {
    return false;
  }
  const cited = new Set(letter.incidentIds);
  const madeMs = epochMsOf(letter.createdAt);
  return (
    cited.size === incidents.length &&
    incidents.every(({ id, updatedAt }) => cited.has(id) && epochMsOf(updatedAt) <= madeMs)
  );
}

/** The recordings that suit a kind of pack, whether or not they may hold speech. */
export const shortlistOf = (candidates: Candidate[], kind: PackKind) =>
  kind === 'email' ? weightiestSpread(candidates, EMAIL_RECORDINGS) : candidates;

export function suggestedChoice(contents: PackContents, kind: PackKind): PackChoice {
  const withoutSpeech = contents.candidates.filter(each => !each.mayHoldSpeech);
  return {
    kind,
    documents: isLetterCurrent(contents) ? ['letter', 'report', 'csv'] : ['report', 'csv'],
    recordingIds: shortlistOf(withoutSpeech, kind).map(({ disturbance }) => disturbance.id),
    uncutIds: [],
  };
}

export function partsToSend(
  { disturbance, incidents, clips, uncut }: Candidate,
  { kind, uncutIds }: PackChoice,
): AudioPart[] {
  if (kind === 'email') {
    return loudestPartsOf(incidents, EMAIL_RECORDING_MS);
  }
  return uncut && uncutIds.includes(disturbance.id) ? [uncut] : clips;
}

/** Equal files, so that none that comes of splitting is under fifteen minutes. */
function splitIntoFiles(parts: AudioPart[]) {
  const count = Math.ceil(totalLength(parts) / MAX_RECORDING_MS);
  const eachMs = Math.ceil(totalLength(parts) / count);
  return Array.from({ length: count }, (_, index) =>
    sliceParts(parts, { startMs: index * eachMs, endMs: (index + 1) * eachMs }),
  );
}

/** One for each audio file, oldest first. */
export function recordingsOf({ candidates }: PackContents, choice: PackChoice) {
  const chosen = new Set(choice.recordingIds);
  return candidates
    .filter(({ disturbance }) => chosen.has(disturbance.id))
    .flatMap(candidate =>
      splitIntoFiles(partsToSend(candidate, choice)).map(parts => ({
        diaryNumber: candidate.diaryNumber,
        parts,
      })),
    );
}

export type PlannedRecording = ReturnType<typeof recordingsOf>[number];

/** The report lists checksums, so it is made last. Its size and the CSV's are estimates. */
export function documentBytesOf({ evidence, letter }: PackContents): Record<PackDocument, number> {
  const { incidents, disturbances } = evidence;
  return {
    letter: letter?.fileBytes ?? 0,
    report: 70_000 + 500 * disturbances.length,
    csv: incidents.reduce((sum, { note }) => sum + 160 + 2 * note.length, 100),
  };
}

export function sizeOfPack(contents: PackContents, choice: PackChoice) {
  const documentBytes = documentBytesOf(contents);
  const sizes = [
    ...choice.documents.map(document => documentBytes[document]),
    ...recordingsOf(contents, choice).map(({ parts }) => wavBytesOf(parts)),
  ];
  return { fileCount: sizes.length, bytes: sizes.reduce((sum, bytes) => sum + bytes, 0) };
}
