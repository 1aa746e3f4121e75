import type { Disturbance, Evidence } from '../../types';
import { incidentTable } from '../incidentTable';
import { measurementBlocks } from '../measurement';
import { type Block, heading, paragraph } from '../paper/blocks';
import { type Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { countRemarks } from '../summary';

export const MAX_LETTER_ROWS = 20;

export function enclosureOf(
  evidence: Evidence,
  sheet: Sheet,
  _quoted: Disturbance[] = [],
): Block[] {
  const { incidents, quietHours, range } = evidence;
  const { period, plural, words } = sheet.locale;
  const { selection, handMarked } = countRemarks(evidence, sheet.locale);
  const scope = [period(range), selection || plural(words.incidents, incidents.length), handMarked];
  const usedIds = new Set(incidents.map(incident => incident.sessionId));
  const sessions = evidence.sessions.filter(session => usedIds.has(session.id));
  return [
    heading(words.enclosureTitle),
    paragraph(scope.filter(Boolean).join(' · '), FONTS.body, sheet.width, { gap: 3 }),
    ...incidentTable(evidence, sheet, {
      maxRows: MAX_LETTER_ROWS,
      cutNotice: words.letter.longest,
      withLocationAndNote: false,
    }),
    ...measurementBlocks(sessions, quietHours, sheet),
  ];
}
