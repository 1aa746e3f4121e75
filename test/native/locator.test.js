import { getCurrentPosition } from 'react-native-geolocation-service';
import { locator } from '../../src/native/locator';

jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));

test('takes one fix without showing a dialog', async () => {
  const coords = { latitude: 52.5, longitude: -1.9, accuracy: 12 };
  getCurrentPosition.mockImplementation(succeed => succeed({ coords }));

  expect(await locator.locate(10_000)).toEqual({ lat: 52.5, lon: -1.9, accuracyM: 12 });
  expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({
    timeout: 10_000,
    showLocationDialog: false,
  });
});

test('a refusal gives null', async () => {
  getCurrentPosition.mockImplementation((_, fail) => fail({ code: 1 }));
  expect(await locator.locate(10_000)).toBeNull();
});
