import { act, screen } from '@testing-library/react-native';
import { openReports } from './openings';
import { tap } from './resident';

/** iOS tells the app when the sheet has left. */
async function answer(name) {
  const sheet = screen.UNSAFE_getAllByProps({ title: 'What will open the file?' })[0];
  await tap(name);
  await act(async () => sheet.props.onDismiss());
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('in Poland, Export CSV asks which file is wanted, and makes none until it is told', async () => {
  const { app, sharedPath, sharedRows } = await openReports();
  await act(async () => app.preferences.saveProfile({ country: 'PL' }));
  await tap('Export CSV');
  await answer('Close');
  expect(app.database.exports.newest(9)).toEqual([]);

  await tap('Export CSV');
  await answer(/^A spreadsheet in Polish/);
  expect(sharedPath()).toContain('noise-spreadsheet-');

  await tap('Export CSV');
  await answer(/^Other software/);
  expect(sharedRows()[0]).toMatchObject({ peak_db: '61.0' });
  expect(screen.queryByText('What will open the file?')).toBeNull();
});
