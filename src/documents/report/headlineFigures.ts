import type { DiaryFigures } from '../../domain/diary/figures';
import { shortDuration } from '../../domain/diary/timeText';
import { durationOf } from '../../domain/time/periods';
import type { Evidence } from '../../types';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { selectionRemark } from '../measurement';
import { type Block, ruledRow } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { joinedBy } from '../paper/text';

type Figure = (
  evidence: Evidence,
  figures: DiaryFigures,
  locale: Locale,
) => { name: string; value: string; remark: string } | null;

const howMany: Figure = (evidence, { count, recordedCount, writtenCount }, locale) => {
  const { words, whole, plural } = locale;
  const kinds = joinedBy(', ', [
    recordedCount > 0 && plural(words.figures.recorded, recordedCount),
    writtenCount > 0 && plural(words.figures.written, writtenCount),
  ]);
  return {
    name: words.figures.disturbances,
    value: whole(count),
    remark: joinedBy('\n', [kinds, selectionRemark(evidence, locale)]),
  };
};

const howLong: Figure = (_, { totalMs, quietMs, loudest }, { words: { figures: words } }) => ({
  name: loudest ? words.time : words.writtenTime,
  value: shortDuration(totalMs),
  remark: quietMs > 0 ? fill(words.inQuietHours, { time: shortDuration(quietMs) }) : '',
});

const howLoud: Figure = ({ weighting, incidents }, { loudest, backgroundDb }, locale) => {
  if (!loudest) {
    return null;
  }
  const { figures: words } = locale.words;
  const level = locale.level(loudest.peakDb, weighting);
  return {
    name: words.highest,
    value: incidents.some(({ clipped }) => clipped) ? fill(words.atLeast, { level }) : level,
    remark:
      backgroundDb === null
        ? ''
        : fill(words.background, {
            difference: locale.level(loudest.peakDb - backgroundDb, 'flat'),
            background: locale.level(backgroundDb, weighting),
          }),
  };
};

/** Takes the place of the level where nothing was measured. */
const theLongest: Figure = (_, { loudest, longest }, locale) =>
  longest && !loudest
    ? {
        name: locale.words.figures.longest,
        value: shortDuration(durationOf(longest)),
        remark: locale.date(longest.startedAt),
      }
    : null;

export const headlineFigures = (
  evidence: Evidence,
  figures: DiaryFigures,
  { locale, width }: Sheet,
): Block =>
  ruledRow(
    [howMany, howLong, howLoud, theLongest]
      .flatMap(figure => figure(evidence, figures, locale) ?? [])
      .map(({ name, value, remark }) => [
        [name, FONTS.aside],
        [value, FONTS.figure],
        [remark, FONTS.aside],
      ]),
    width,
  );
