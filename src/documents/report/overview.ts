import type { DiaryFigures } from '../../domain/diary/figures';
import type { BuildingDay } from '../../domain/hours/buildingDays';
import { clamp } from '../../domain/numbers/clamp';
import type { Evidence, Profile, ReportEvidence } from '../../types';
import { fill } from '../language/fill';
import { disclaimerOf } from '../measurement';
import {
  type Block,
  heading,
  heightOfBlocks,
  paragraph,
  ruledRow,
  space,
  type StyledText,
  title,
} from '../paper/blocks';
import { widthOf } from '../paper/measure';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { capitalised, inline, joinedBy } from '../paper/text';
import { envelopeOf, homeOf } from '../parties';
import { dateChart } from './charts/dateChart';
import { dateRowsOf } from './charts/dateRows';
import { levelGraph } from './charts/levelGraph';
import { headlineFigures } from './headlineFigures';
import { statement } from './statement';

const GRAPH_HEIGHT = { min: 88, max: 150 };

/** A long address breaks before its last line, and so never inside a postcode. */
function addressOf(profile: Profile, width: number) {
  const oneLine = homeOf(profile);
  const lines = envelopeOf({ ...profile, fullName: '' });
  return widthOf(oneLine, FONTS.body) <= width
    ? oneLine
    : joinedBy('\n', [lines.slice(0, -1).join(', '), lines.at(-1)]);
}

function parties({ profile }: Evidence, { locale, width }: Sheet): Block[] {
  const { report: words } = locale.words;
  const { fullName, tenure, phone, email, sourceDescription, noiseSince } = profile;
  const resident = [
    joinedBy(', ', [inline(fullName), tenure && words.tenures[tenure]]),
    addressOf(profile, width / 2),
    joinedBy(' · ', [phone, email]),
  ];
  const source = [
    capitalised(inline(sourceDescription)),
    noiseSince && fill(words.since, { month: locale.month(noiseSince) }),
  ];
  const columns = [
    [words.from, joinedBy('\n', resident)],
    [words.source, joinedBy('\n', source)],
  ]
    .filter(([, text]) => text)
    .map(([name, text]): StyledText[] => [
      [name, FONTS.aside],
      [text, FONTS.body],
    ]);
  return columns.length > 0 ? [ruledRow(columns, width)] : [];
}

function subtitle({ range, recipient }: Evidence, { locale, width }: Sheet) {
  const text = fill(locale.words.report.subtitle, {
    period: locale.period(range),
    recipient: inline(recipient.name),
    reference: inline(recipient.reference),
  });
  return paragraph(text, FONTS.body, width, { gap: 9 });
}

/** Page one. The chart takes what it needs of the height that is left, and the graph the rest. */
export function overview(
  evidence: ReportEvidence,
  figures: DiaryFigures,
  workDays: BuildingDay[],
  sheet: Sheet,
): Block[] {
  const { locale, width } = sheet;
  const rows = dateRowsOf(evidence, figures);
  const above = [
    title(locale.words.report.title),
    subtitle(evidence, sheet),
    ...parties(evidence, sheet),
    space(3),
    ...statement(evidence, figures, rows, workDays, sheet),
    headlineFigures(evidence, figures, sheet),
  ];
  const below = [space(6), paragraph(disclaimerOf(evidence.sessions, locale), FONTS.aside, width)];
  const room = Math.floor(sheet.height - heightOfBlocks([...above, ...below]));
  const headingHeight = heightOfBlocks([heading('')]);

  const forGraph = figures.loudest ? headingHeight + GRAPH_HEIGHT.min : 0;
  const chart = dateChart(evidence, figures, rows, sheet, room - headingHeight - forGraph);
  const left = Math.floor(room - heightOfBlocks(chart) - headingHeight);
  const graphHeight = clamp(left, GRAPH_HEIGHT.min, GRAPH_HEIGHT.max);
  return [...above, ...chart, ...levelGraph(evidence, sheet, graphHeight), ...below];
}
