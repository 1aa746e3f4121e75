import { screen } from '@testing-library/react-native';
import { writtenAt } from '../records';
import { MINUTE, openDiary, rows } from './diaries';
import { button, choose, openTab, tap, tick, turnWheel, type } from './resident';

const openEmpty = options => openDiary([], { sessions: [], ...options });

test('noise heard just now takes five taps with its effect, and no microphone', async () => {
  const { sharedRows } = await openEmpty({ refused: ['microphone'] });
  await tap('Add to diary');
  await choose('Banging');
  await choose('15 min');
  await tick('Could not work');
  await tap('Save');
  expect(
    button(
      'Written entry at 08:45 – 09:00, Banging for about 15 min, Written in the diary, Could not work',
    ),
  ).toBeVisible();
  await openTab('Reports');
  await tap('Export CSV');
  expect(sharedRows()).toMatchObject([{ noise_type: 'banging', peak_db: '', avg_db: '' }]);
});

test('an entry may cross midnight, but may not lie in the future or lack a type or a length', async () => {
  const { stored } = await openEmpty();
  const errors = () => screen.queryAllByRole('alert').map(({ props }) => props.children);
  await tap('Add to diary');
  await tap('Save');
  expect(errors()).toEqual(['Choose what you heard.', expect.stringMatching(/how long/)]);
  await choose('Music');
  await turnWheel(/^Start/, '2024-01-15T09:30');
  await turnWheel(/^End/, '2024-01-15T01:15');
  await tap('Save');
  expect([errors(), stored()]).toEqual([[expect.stringMatching(/future/)], []]);
  await turnWheel(/^Start/, '2024-01-15T23:30');
  expect(screen.getByText('Began yesterday')).toBeVisible();
  expect(screen.getByText('That is 1 h 45 min, ending on the next day.')).toBeVisible();
  await tap('Save');
  expect(stored()).toMatchObject([
    {
      startedAt: '2027-01-07T23:30:00.000+01:00',
      endedAt: '2027-01-08T01:15:00.000+01:00',
      inQuietHours: true,
    },
  ]);
});

test('the date follows the start time only until it is chosen', async () => {
  await openEmpty();
  await tap('Add to diary');
  await turnWheel(/^Start/, '2024-01-15T23:30');
  await turnWheel(/^Start/, '2024-01-15T00:30');
  expect(button('Date: 8 Jan 2027')).toBeVisible();
  await turnWheel(/^Date/, '2027-01-03T12:00');
  await turnWheel(/^Start/, '2024-01-15T23:30');
  expect(button('Date: 3 Jan 2027')).toBeVisible();
});

describe('a saved entry', () => {
  const entry = writtenAt('2027-01-06T18:30:00.000+01:00', 45 * MINUTE);

  test('says when it was written, and moves to its new day', async () => {
    await openDiary([entry]);
    await tap(/^Written entry/);
    await turnWheel(/^Date/, '2027-01-05T12:00');
    await tap('Save');
    expect(screen.getByText('Tue 5 January')).toBeVisible();
    expect(rows()).toHaveLength(1);
    await tap(/^Written entry/);
    expect(
      screen.getByText(/^Written Wed 6 Jan, 19:15, and changed Fri 8 Jan, 09:00/),
    ).toBeVisible();
  });

  test('keeps its times when its note is changed in another time zone', async () => {
    const { stored } = await openDiary([entry], { timeZone: 'America/Chicago' });
    await tap(/^Written entry/);
    await type('Note', 'Bass, mostly');
    await tap('Save');
    expect(stored()).toEqual([{ ...entry, note: 'Bass, mostly', updatedAt: expect.any(String) }]);
  });

  test('loses no typing without a question, nor to a failed save, and can be deleted', async () => {
    const { app, stored } = await openDiary([entry]);
    await tap(/^Written entry/);
    await type('Note', 'Bass, mostly');
    await tap('Back');
    await tap('Cancel');
    jest.spyOn(app.database.incidents, 'updateAll').mockImplementationOnce(() => {
      throw new Error('The disk is full');
    });
    await tap('Save');
    expect(screen.getByText('Could not save the entry')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bass, mostly');
    await tap('Delete entry');
    await tap('Delete');
    expect(stored()).toEqual([]);
    expect(screen.getByText('No incidents yet')).toBeVisible();
  });
});
