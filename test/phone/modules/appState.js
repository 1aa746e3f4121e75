import { sendEvent, sendsEvents } from '../system';

jest.unmock('react-native/Libraries/AppState/AppState');

let state = 'active';

export const isInFront = () => state === 'active';

export function moveApp(next) {
  state = next;
  sendEvent('appStateDidChange', { app_state: state });
}

export const AppState = {
  ...sendsEvents,
  getConstants: () => ({ initialAppState: state }),
  getCurrentAppState: answer => answer({ app_state: state }),
};
