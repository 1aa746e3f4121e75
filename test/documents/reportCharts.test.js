import { buildReport, graphedSessionsOf } from '../../src/documents';
import { HOUR_MS, lastDays, MINUTE_MS } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt, writtenAt } from '../records';
import { DISPUTES, RESIDENTS } from './disputes';
import { evidenceOf, nightsOfNoise, TODAY } from './evidence';
import { night, party, partyNight } from './partyNight';
import { textOf } from './reading';

const drawingsOf = evidence => buildReport(evidence).job.html.match(/<svg.*?<\/svg>/gs);
const labelsOf = svg => textOf(svg).replaceAll('\n', '|');

/** Each shape's attributes, in drawing order. */
const shapesOf = svg =>
  [...svg.matchAll(/<(rect|line|text|path) ([^>]*)>([^<]*)/g)].map(([, tag, attributes, text]) => ({
    tag,
    text,
    ...Object.fromEntries(
      [...attributes.matchAll(/([\w-]+)="([^"]*)"/g)].map(([, name, value]) => [
        name,
        Number.isNaN(Number(value)) ? value : Number(value),
      ]),
    ),
  }));

const labelled = (shapes, text) => shapes.find(shape => shape.text === text);
/** The fill that the legend gives that name. */
const fillOf = (shapes, name) => shapes[shapes.indexOf(labelled(shapes, name)) - 1].fill;
const middleOf = label => label.y - 0.36 * label['font-size'];
/** What a reader sees under a column's label, in a row. */
function fillAt(shapes, column, row) {
  const [{ x }, y] = [labelled(shapes, column), middleOf(labelled(shapes, row))];
  return shapes.findLast(
    at => at.tag === 'rect' && x > at.x && x < at.x + at.width && y > at.y && y < at.y + at.height,
  )?.fill;
}

const calm = sessionAt('2027-01-03T21:50:00.000-06:00', 9 * HOUR_MS, {
  silences: [{ startMs: 5 * HOUR_MS, endMs: 7 * HOUR_MS }],
});
const written = writtenAt('2027-01-02T23:00:00.000-06:00', 2 * HOUR_MS);
const mixedWeek = overrides => evidenceOf([calm, night], [written, party], overrides);

describe('the night-by-night chart', () => {
  test('tells a calm night from one that was not monitored', () =>
    expect(labelsOf(drawingsOf(mixedWeek())[0])).toContain(
      'Sat 2 Jan|2 h 00 min|Sun 3 Jan|no entry|Mon 4 Jan|not monitored|Tue 5 Jan|4 h 10 min',
    ));

  test('shades each hour as its legend says', () => {
    const shapes = shapesOf(drawingsOf(mixedWeek())[0]);
    const [recorded, noted, monitored] = ['Recorded', 'Written down', 'Monitored'].map(name =>
      fillOf(shapes, name),
    );
    const row = name => ['00:00', '04:00', '06:00'].map(hour => fillAt(shapes, hour, name));
    expect(new Set([recorded, noted, monitored]).size).toBe(3);
    expect(row('Sat 2 Jan')).toEqual([noted, undefined, undefined]);
    expect(row('Sun 3 Jan')).toEqual([monitored, undefined, monitored]);
    expect(row('Mon 4 Jan')).toEqual([undefined, undefined, undefined]);
    expect(row('Tue 5 Jan')).toEqual([recorded, monitored, monitored]);
  });

  test('goes day by day for daytime noise', () => {
    const [chart] = drawingsOf(
      evidenceOf([], [writtenAt('2027-01-07T09:00:00.000+01:00', 4 * HOUR_MS)]),
    );
    expect(chart).toContain('aria-label="Day by day"');
    expect(labelsOf(chart)).toMatch(/^06:00\|.*\|20:00\|Fri 1 Jan.*Thu 7 Jan\|4 h 00 min/);
  });

  test('counts the hour that the clocks repeat twice', () => {
    const session = sessionAt('2026-10-25T00:00:00.000+02:00', 5 * HOUR_MS, {
      clockMarks: [{ audioMs: 3 * HOUR_MS, at: '2026-10-25T02:00:00.000+01:00' }],
    });
    const range = { from: '2026-10-25', to: '2026-10-25' };
    const [chart] = drawingsOf(
      evidenceOf([session], [incidentIn(session, 0, 5 * HOUR_MS)], { range }),
    );
    expect(labelsOf(chart)).toContain('Sat 24 Oct|5 h 00 min');
  });

  test('names ten weeks by the week', () =>
    expect(labelsOf(drawingsOf(mixedWeek({ range: lastDays(TODAY, 71) }))[0])).toContain(
      '24 Dec–30 Dec|not monitored|31 Dec–6 Jan|6 h 10 min',
    ));

  test('names six weeks by the week where the page is short, and shrinks no type', () => {
    const [chart] = drawingsOf(DISPUTES['six weeks'](RESIDENTS.fr));
    expect(labelsOf(chart)).toContain('26 nov.–2 déc.');
    expect(new Set(chart.match(/(?<=font-size=")[\d.]+/g))).toEqual(new Set(['7']));
  });

  test('becomes a calendar for a year, shaded as its legend says', () => {
    const [chart] = drawingsOf(mixedWeek({ range: lastDays(TODAY, 365) }));
    const shapes = shapesOf(chart);
    const fills = ['Written down', 'Monitored, no entry', 'Not monitored', '≥ 1 h'].map(name =>
      fillOf(shapes, name),
    );
    expect(['2', '3', '4', '5'].map(day => fillAt(shapes, day, 'Jan 2027'))).toEqual(fills);
    expect(fills[1]).not.toBe(fills[2]);
    expect(labelsOf(chart)).toContain('Dec 2026|no entry|Jan 2027|6 h 10 min');
  });

  test('leaves the empty months out of many years', () =>
    expect(
      labelsOf(drawingsOf(mixedWeek({ range: { from: '2020-02-29', to: TODAY } }))[0]),
    ).toContain('|31|Jan 2027|'));
});

test('the legends name quiet hours only where some are drawn', () => {
  const morning = sessionAt('2027-01-05T09:00:00.000-06:00', HOUR_MS);
  const named = evidence => drawingsOf(evidence).map(svg => svg.includes('Quiet hours'));
  expect(named(evidenceOf([morning], [incidentIn(morning, 0, 4000)]))).toEqual([false, false]);
  expect(named(partyNight())).toEqual([true, true]);
});

describe('the level graph', () => {
  /** Reads a height off the graph's own scale. */
  function levelAt(shapes, y) {
    const [at50, at70] = ['50', '70'].map(text => middleOf(labelled(shapes, text)));
    return 50 + (20 * (y - at50)) / (at70 - at50);
  }
  const traceOf = shapes =>
    shapes
      .filter(({ tag }) => tag === 'path')
      .flatMap(({ d }) => d.split('L').map(point => Number(point.split(' ')[1])));

  test('draws each session’s threshold, and the peak, at their levels', () => {
    const evidence = nightsOfNoise(9, { nights: 3, vary: index => index === 4 && { peakDb: 88 } });
    evidence.sessions[2].thresholdDb = 48;
    const shapes = shapesOf(drawingsOf(evidence)[1]);
    const dashed = shapes.filter(shape => shape['stroke-dasharray']).slice(0, 3);
    expect(dashed.map(({ y1 }) => levelAt(shapes, y1))).toEqual(
      [55, 55, 48].map(db => expect.closeTo(db, 1)),
    );
    expect(levelAt(shapes, Math.min(...traceOf(shapes)))).toBeCloseTo(88, 1);
    expect(traceOf(shapes).length).toBeLessThan(500);
  });

  test('of more than three sessions shows the one with the most noise', () => {
    const others = [1, 2, 3].map(day => sessionAt(`2027-01-0${day}T23:00:00.000-06:00`, HOUR_MS));
    const bangs = others.map(session => incidentIn(session, 0, 4000, { peakDb: 95 }));
    const evidence = evidenceOf([...others, night], [...bangs, ...partyNight().incidents]);
    expect(Object.keys(evidence.levels)).toEqual([night.id]);
    expect(drawingsOf(evidence)[1]).toContain('Tue 5 Jan – Wed 6 Jan 2027');
    const saysSo = shown => buildReport(shown).job.html.includes('disturbed for longest');
    expect([evidence, partyNight()].map(saysSo)).toEqual([true, false]);
  });

  test('asks for every second of a short session', () => {
    const session = sessionAt(night.startedAt, 5 * MINUTE_MS);
    expect(graphedSessionsOf(evidenceOf([session], [incidentIn(session, 0, 4000)]))).toMatchObject([
      { bucketMs: 1000 },
    ]);
  });
});
