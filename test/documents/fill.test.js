import { fill } from '../../src/documents/language/fill';

test('an empty value drops its optional part, and a value is never read as a template', () => {
  expect(fill('{a}[ and {b}]', { a: '[{b}]', b: '' })).toBe('[{b}]');
});

test.each(['{unknown}', '[{empty} {unknown}]', '{toString}'])('%s throws', template => {
  expect(() => fill(template, { empty: '' })).toThrow(/Nothing was given/);
});
