import { clamp, UNITS } from '../../domain/metering/level';
import type { ReportEvidence } from '../../types';
import { fill } from '../language/fill';
import { disclaimerOf } from '../measurement';
import { type Block, blockHeight, facts, heading, paragraph, space, title } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { homeOf, partiesOf } from '../parties';
import { headlineFigures } from './headlineFigures';
import { hourGrid } from './hourGrid';
import { levelGraph } from './levelGraph';
import { drawing } from './svg';

const GRAPH_HEIGHT = { min: 130, max: 260 };

/** Page one. The graph takes the height that the rest leaves. */
export function overview(evidence: ReportEvidence, sheet: Sheet): Block[] {
  const { profile, range, sessions, weighting } = evidence;
  const { locale, width } = sheet;
  const { report: words } = locale.words;
  const parties = partiesOf(profile, profile.country, ', ');
  const graphName = fill(words.graph, { unit: UNITS[weighting] });

  const above = [
    title(words.title),
    ...facts(
      [
        [words.period, locale.period(range)],
        [words.resident, parties.fullName],
        [words.address, homeOf(profile)],
        [words.source, parties.sourceDescription],
        [words.recipient, parties.recipientName],
      ],
      width,
    ),
    space(9),
    ...headlineFigures(evidence, sheet),
    paragraph(disclaimerOf(sessions, locale), FONTS.aside, width),
    heading(graphName),
  ];
  const below = hourGrid(evidence, sheet);
  const room = [...above, ...below].reduce(
    (left, block) => left - blockHeight(block),
    sheet.height,
  );
  const height = clamp(Math.floor(room), GRAPH_HEIGHT.min, GRAPH_HEIGHT.max);

  return [
    ...above,
    drawing(graphName, width, height, levelGraph(evidence, sheet, height)),
    ...below,
  ];
}
