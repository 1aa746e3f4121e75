import { DEFAULT_SETTINGS } from '../../domain/settings/defaults';
import type { ReportEvidence } from '../../types';
import { fill } from '../language/fill';
import { measurementBlocks } from '../measurement';
import {
  type Block,
  facts,
  heading,
  keptWithNext,
  paragraph,
  ruledRow,
  solid,
  space,
  stack,
} from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';

const SIGNATURE_ROOM = 42;

export function method(evidence: ReportEvidence, sheet: Sheet): Block[] {
  const { appVersion, deviceModel, madeAt, quietHours, sessions } = evidence;
  const { locale, width } = sheet;
  const { report: words } = locale.words;
  const utcOffset = madeAt.slice(-'+00:00'.length);
  return [
    heading(words.method),
    ...facts(
      [
        [words.device, deviceModel],
        [words.software, `Earwitness ${appVersion}`],
        [words.made, `${locale.date(madeAt)}, ${locale.time(madeAt)} (UTC${utcOffset})`],
      ],
      width,
    ).map(keptWithNext),
    ...words.methodText.flatMap(text => [
      space(6),
      paragraph(fill(text, { gap: String(DEFAULT_SETTINGS.endGapSec) }), FONTS.body, width),
    ]),
    ...measurementBlocks(sessions, quietHours, sheet),
  ];
}

export function declaration({ profile }: ReportEvidence, { locale, width }: Sheet): Block[] {
  const { report: words } = locale.words;
  return [
    heading(words.declaration),
    keptWithNext(solid(stack([[words.declarationText, FONTS.body]], width))),
    space(SIGNATURE_ROOM),
    ruledRow(
      [
        [
          [words.residentSigns, FONTS.aside],
          [profile.fullName, FONTS.body],
        ],
        [[words.witnessSigns, FONTS.aside]],
      ],
      width,
    ),
  ];
}
