import { parse } from 'csv-parse/sync';
import { createRandom } from '../../dev/sample/random';
import { describeDisturbance, describeTimes } from '../../src/components/incidents/wording';
import { draftLetter } from '../../src/documents';
import { figuresOf } from '../../src/domain/diary/figures';
import { everythingIn } from '../../src/domain/diary/selection';
import { idsOf } from '../../src/domain/lists/ids';
import { periodOnClock } from '../../src/domain/time/periods';
import { createDiaryReader } from '../../src/services/diary/diaryReader';
import { rowsOf, textOf } from '../documents/reading';
import { createPhone } from '../fakes/phone';
import { incidentIn, sessionAt, storeRecords } from '../records';

const MINUTE = 60_000;
const TYPES = ['dog', 'music'];
const WITNESSES = ['Sam', 'Alex'];
const LETTER = { country: 'GB', region: 'ENG', addressee: 'landlord', stage: 'first' };

/** Their midnights are the range's first, one inside it, and its last. */
const SESSIONS = [3, 4, 5].map(day => sessionAt(`2027-01-0${day}T23:30:00.000+01:00`, 70 * MINUTE));
const SELECTION = everythingIn({ from: '2027-01-04', to: '2027-01-05' }, 'flat');
const [RANGE_START, RANGE_END] = ['04', '06'].map(day => Date.parse(`2027-01-${day}T00:00+01:00`));

const spanOf = ({ startedAt, endedAt }) => [Date.parse(startedAt), Date.parse(endedAt)];

/** Each step acts through the app, and notes in `expected` what should now be stored. */
function stepsFor(app, random, expected) {
  const note = (ids, change) =>
    ids.forEach(id => expected.set(id, { ...expected.get(id), ...change(expected.get(id)) }));

  function log() {
    const [startMs, lengthMs] = [random.whole(0, 3600) * 1000, random.whole(2, 400) * 1000];
    const noiseType = random.pick([...TYPES, null]);
    const incident = incidentIn(random.pick(SESSIONS), startMs, lengthMs, { noiseType });
    if (!expected.has(incident.id)) {
      const { id, startedAt, endedAt, effects, witness, setAside } = incident;
      storeRecords(app, [], [incident]);
      expected.set(id, { id, startedAt, endedAt, noiseType, effects, witness, setAside });
    }
  }

  function write() {
    const startMs = spanOf(random.pick(SESSIONS))[0] + random.whole(0, 60) * MINUTE;
    const endMs = startMs + random.whole(1, 45) * MINUTE;
    const period = periodOnClock(app.device.clock, { startMs, endMs });
    const [noiseType, account] = [random.pick(TYPES), { effects: [], room: null, witness: '' }];
    const id = app.incidents.saveEntry({ period, noiseType, account, note: '' });
    expected.set(id, { id, ...period, noiseType, ...account, setAside: false });
  }

  function name(ids, noiseType = random.pick(TYPES)) {
    app.incidents.setType(ids, noiseType);
    note(ids, () => ({ noiseType }));
  }

  function giveAccount(ids, witness = random.pick(WITNESSES)) {
    const addEffect = random.pick(['wokeMe', 'hadToLeave']);
    app.incidents.setAccount(ids, { addEffect, witness });
    note(ids, ({ effects }) => ({ witness, effects: [...new Set([...effects, addEffect])] }));
  }

  function judge(ids, setAside = random.chance(0.5)) {
    app.incidents[setAside ? 'setAside' : 'bringBack'](ids);
    note(ids, () => ({ setAside }));
  }

  function remove([id]) {
    app.incidents.remove([id]);
    expected.delete(id);
  }

  return [...Array(7).fill(log), write, name, name, giveAccount, giveAccount, judge, remove];
}

function secondsCoveredBy(periods) {
  const seconds = new Set();
  for (const [start, end] of periods.map(spanOf)) {
    for (let ms = Math.max(start, RANGE_START); ms < Math.min(end, RANGE_END); ms += 1000) {
      seconds.add(ms);
    }
  }
  return seconds.size;
}

function expectDiaryIn(html, disturbances) {
  const printed = rowsOf(html).filter(
    ([number, when]) => /^\d+$/.test(number) && /^\w+ \d+ Jan\n/.test(when),
  );
  expect(printed).toHaveLength(disturbances.length);
  disturbances.forEach((disturbance, index) => {
    const row = printed[index].join('\n');
    expect(row).toContain(describeTimes(disturbance));
    expect(row.match(/\d+ times|on and off|for about/)?.[0]).toBe(
      describeDisturbance(disturbance).match(/\d+ times|on and off|for about/)?.[0],
    );
    for (const name of WITNESSES) {
      const heard = disturbance.incidents.filter(({ witness }) => witness === name).length;
      expect([row.includes(name), row.includes(`${name} (`)]).toEqual([
        heard > 0,
        heard > 0 && heard < disturbance.incidents.length,
      ]);
    }
  });
}

test.each([1, 2, 3, 4, 5, 6])(
  'whatever is done, accounts are kept and the screens, report, letter and CSV agree (seed %d)',
  async seed => {
    const phone = await createPhone();
    const app = await phone.launch();
    storeRecords(app, SESSIONS, []);
    const [random, expected] = [createRandom(seed), new Map()];
    const steps = stepsFor(app, random, expected);
    const list = createDiaryReader(app.database, { range: SELECTION.range });
    let evidence = await app.evidence.gather(SELECTION);

    steps[0]();
    for (let count = 0; count < 120; count++) {
      const whole = random.chance(0.5) && random.pick(evidence.disturbances);
      random.pick(steps)(whole ? idsOf(whole.incidents) : [random.pick([...expected.keys()])]);
      evidence = await app.evidence.gather(SELECTION);
      const listed = list
        .pages(9)
        .days.reverse()
        .flatMap(({ disturbances }) => disturbances);
      expect(JSON.stringify(listed)).toBe(JSON.stringify(evidence.disturbances));
    }

    const records = [...expected.values()];
    expect(records.map(({ id }) => app.database.incidents.find(id))).toMatchObject(records);
    const inRange = records.filter(
      each => spanOf(each)[0] < RANGE_END && spanOf(each)[1] > RANGE_START,
    );
    const chosen = inRange.filter(({ setAside }) => !setAside);
    expect(app.database.incidents.count(SELECTION)).toBe(chosen.length);
    expect(evidence.setAsideCount).toBe(inRange.length - chosen.length);
    const figures = figuresOf(evidence);
    expect([figures.totalMs / 1000, figures.recordedMs / 1000]).toEqual(
      [
        evidence.disturbances,
        chosen.filter(({ id }) => app.database.incidents.find(id).sessionId),
      ].map(secondsCoveredBy),
    );

    async function contentOf(making) {
      await phone.wait(1000);
      return phone.files.bytesOf((await making).fileUri).toString();
    }
    const { makeCsv, makeReport, makeLetter } = app.exporting;
    const csv = parse(await contentOf(makeCsv(evidence)), { bom: true, columns: true });
    expect(csv.map(row => [row.id, row.noise_type]).sort()).toEqual(
      chosen.map(({ id, noiseType }) => [id, noiseType ?? 'other']).sort(),
    );
    for (const html of [
      await contentOf(makeReport(evidence)),
      await contentOf(makeLetter(evidence, LETTER, draftLetter(evidence, LETTER).text)),
    ]) {
      expectDiaryIn(html, evidence.disturbances);
      expect(textOf(html)).toMatch(
        new RegExp(
          `on ${figures.datesDisturbed} (of .*?)?nights|all ${figures.datesDisturbed} nights`,
        ),
      );
    }
  },
);
