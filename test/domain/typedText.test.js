import { fitText, textLength, tidyText } from '../../src/domain/text/typedText';

test('tidy text keeps its line breaks and joins its accents', () => {
  expect(tidyText('\u00a0Gro\u0308ße Str. 1 \r\n 10115 Berlin\n')).toBe(
    'Größe Str. 1\n10115 Berlin',
  );
});

test.each(['\u200b', ' \u200d\ufeff ', '\u3164', '\u200e\n\u00ad', '\0'])(
  '%j shows nothing, and is empty',
  typed => {
    expect(tidyText(typed)).toBe('');
  },
);

test('unseen strays go, and the joiners that a script needs stay', () => {
  expect(tidyText('Sam\u200b Ash\u00addown')).toBe('Sam Ashdown');
  expect(tidyText('می\u200cخواهم')).toBe('می\u200cخواهم');
});

test('a text is counted in code points, and says when it is cut', () => {
  expect(fitText('🐕'.repeat(501), '', 500)).toEqual({ text: '🐕'.repeat(500), wasCut: true });
  expect(textLength('🐕a')).toBe(2);
});

test('a text is normalised before it is counted', () => {
  expect(fitText('e\u0301'.repeat(300), '', 500)).toEqual({ text: 'é'.repeat(300), wasCut: false });
  // This Bengali letter becomes two code points.
  expect(fitText('\u09dc'.repeat(456), '', 499).text).toBe('\u09a1\u09bc'.repeat(249));
});

test.each(['👨‍👩‍👧', '🇵🇱', '👍🏽', '❤️', '1️⃣', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'])('%s is never cut in half', emoji => {
  expect(fitText(emoji.repeat(3), '', 2 * textLength(emoji) + 1).text).toBe(emoji.repeat(2));
});

test('pasting into a nearly full note cuts the paste, not the note’s end', () => {
  const note = `${'x'.repeat(494)} end`;
  expect(fitText(`ABCDE${note}`, note, 500).text).toBe(`AB${note}`);
});
