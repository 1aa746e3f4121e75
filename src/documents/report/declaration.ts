import type { Evidence } from '../../types';
import { type Block, heading, keptWithNext, ruledRow, solid, space, stack } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';

const SIGNATURE_ROOM = 42;

export function declaration({ profile }: Evidence, { locale, width }: Sheet): Block[] {
  const { declaration: words } = locale.words;
  return [
    heading(words.heading),
    keptWithNext(solid(stack([[words.text, FONTS.body]], width))),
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
