import fc from 'fast-check';
import { clipPartOf, findAmongClips, planClipsOnly } from '../../src/domain/audio/clips';
import { incidentIn, sessionAt } from '../records';

const session = sessionAt('2027-01-07T23:00:00.000+01:00', 200_000);
const anySpan = fc.tuple(fc.nat(150), fc.integer({ min: 1, max: 40 }));

const secondsIn = spans =>
  spans.flatMap(({ startMs, endMs }) =>
    Array.from({ length: (endMs - startMs) / 1000 }, (_, index) => startMs / 1000 + index),
  );

test('once only the clips are kept, any span finds each of its seconds that is left, once', () => {
  const property = fc.property(fc.array(anySpan), anySpan, (spans, [from, length]) => {
    const incidents = spans.map(([start, seconds]) =>
      incidentIn(session, start * 1000, seconds * 1000),
    );
    const wanted = { startMs: from * 1000, endMs: (from + length) * 1000 };
    const { kept, moved } = planClipsOnly(incidents);
    const file = secondsIn(kept);
    const inClips = new Set(secondsIn(incidents.map(clipPartOf)));

    expect(moved.map(clipPartOf)).toEqual(incidents.map(clipPartOf));
    expect(secondsIn(findAmongClips(wanted, moved)).map(second => file[second])).toEqual(
      secondsIn([wanted]).filter(second => inClips.has(second)),
    );
  });
  fc.assert(property, { seed: 1 });
});
