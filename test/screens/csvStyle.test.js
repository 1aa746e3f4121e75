import { act, screen } from '@testing-library/react-native';
import { openReports } from './openings';
import { tap } from './resident';

test('in Poland, Export CSV asks which file is wanted, and makes none until it is told', async () => {
  const { app, sharedPath, sharedRows } = await openReports();
  await act(async () => app.preferences.saveProfile({ country: 'PL' }));
  await tap('Export CSV');
  await tap('Close');
  expect(app.database.exports.newest(9)).toEqual([]);

  await tap('Export CSV');
  await tap(/^A spreadsheet in Polish/);
  expect(sharedPath()).toContain('noise-spreadsheet-');

  await tap('Export CSV');
  await tap(/^Other software/);
  expect(sharedRows()[0]).toMatchObject({ peak_db: '61.0' });
  expect(screen.queryByText('What will open the file?')).toBeNull();
});
