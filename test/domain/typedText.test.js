import { fitNote, noteLength, parseLevel, tidyText } from '../../src/domain/text/typedText';

test.each(['62.5', '62,5', ' 62,50 ', '62.5dB', '62,5\u00a0dB(A)', '62.5 dba', '６２．５'])(
  '%j is 62.5',
  typed => {
    expect(parseLevel(typed)).toBe(62.5);
  },
);

test.each(['', ' ', 'n/a', 'NaN', 'Infinity', '−62', '(62)', '62-', '1,234.5', 'about 62'])(
  '%j is no level',
  typed => {
    expect(parseLevel(typed)).toBeNaN();
  },
);

test('tidy text keeps its line breaks and joins its accents', () => {
  expect(tidyText('\u00a0Gro\u0308ße Str. 1 \r\n 10115 Berlin\n')).toBe(
    'Größe Str. 1\n10115 Berlin',
  );
});

test('a note holds 500 code points', () => {
  expect(fitNote('🐕'.repeat(501), '')).toBe('🐕'.repeat(500));
  expect(noteLength('🐕a')).toBe(2);
});

test('pasting into a nearly full note cuts the paste, not the note’s end', () => {
  const note = `${'x'.repeat(494)} end`;
  expect(fitNote(`ABCDE${note}`, note)).toBe(`AB${note}`);
});
