import fc from 'fast-check';
import { mergeFacts } from '../../src/domain/case/mergeFacts';

const letter = (count, level, date) =>
  `I was woken on ${count} nights. The highest level was ${level} dB.\n\nPlease answer by ${date}.`;
const ORIGINAL = letter(18, '64.1', '21 January');
const FRESH = letter(15, '66.0', '2 February');

test.each([
  ['a sentence before', text => `As you know, I work shifts. ${text}`],
  ['a sentence between', text => text.replace('nights.', 'nights. So was my son!')],
  ['a paragraph after', text => `${text}\n\nThank you.\n`],
  ['a word in the same sentence', text => text.replace('woken', 'kept awake')],
  ['a word right beside a figure', text => text.replace(' nights', ' awful nights')],
  ['a clause right after a date', text => text.replace(/\.$/, ', at the latest.')],
  ['markup and odd spaces', text => text.replace('The', '  <b>$&</b> 🙂\tThe')],
])('new facts go in around %s', (_, edit) => {
  expect(mergeFacts(edit(ORIGINAL), ORIGINAL, FRESH)).toMatchObject({
    text: edit(FRESH),
    kept: [],
  });
});

test('a figure that the resident rewrote stays, is pointed out, and holds back no other', () => {
  const edited = ORIGINAL.replace('18', 'eighteen');
  const { text, kept, updated } = mergeFacts(edited, ORIGINAL, FRESH);
  expect(text).toBe(letter('eighteen', '66.0', '2 February'));
  expect(kept).toEqual([
    { mine: 'I was woken on eighteen nights.', fresh: 'I was woken on 15 nights.' },
  ]);
  expect(updated.map(({ fresh }) => fresh).join()).toMatch(/66\.0 dB.*2 February/s);
});

test('a sentence that the resident took out stays out, and is not brought up', () => {
  const cut = text => text.replace(/ The highest.*dB\./, '');
  expect(mergeFacts(cut(ORIGINAL), ORIGINAL, FRESH)).toMatchObject({ text: cut(FRESH), kept: [] });
});

test('a text written afresh is kept whole, and pointed out', () => {
  const { text, kept } = mergeFacts('Make it stop, all 18 times', ORIGINAL, FRESH);
  expect(text).toBe('Make it stop, all 18 times');
  expect(kept).toHaveLength(1);
});

test('a German date is one with its sentence', () => {
  const [original, fresh] = ['7. Januar', '9. März'].map(day => `Antworten Sie bis zum ${day}.`);
  expect(mergeFacts(`Hallo! ${original}`, `Danke. ${original}`, `Danke. ${fresh}`).updated).toEqual(
    [{ mine: original, fresh }],
  );
});

test('whatever is edited, no typed word is lost and no old figure goes unmentioned', () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.boolean()), { maxLength: 4 });
  const check = changes => {
    const words = ORIGINAL.split(' ');
    changes.forEach(([at, cut, adds], index) =>
      words.splice(at % (words.length + 1), cut, ...(adds ? [`own${index}`] : [])),
    );
    const edited = words.join(' ');
    const { text, kept } = mergeFacts(edited, ORIGINAL, FRESH);
    const unmentioned = kept.reduce((rest, { mine }) => rest.replace(mine, ''), text);

    expect(text.match(/own\d/g)).toEqual(edited.match(/own\d/g));
    expect(unmentioned).not.toMatch(/18|64\.1|21|January/);
    expect(mergeFacts(edited, ORIGINAL, ORIGINAL).text).toBe(edited);
    expect(mergeFacts(ORIGINAL, ORIGINAL, edited).text).toBe(edited);
  };
  fc.assert(fc.property(edits, check), { seed: 13, numRuns: 200 });
});
