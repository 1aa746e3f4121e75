import type { PermissionKind, Permissions } from '../../../src/types';
import { usePhone } from '../phoneState';
import { closeHardware, openHardware } from './audioInput';

const BROWSER_PERMISSIONS: PermissionName[] = ['microphone', 'geolocation'];

const isGranted = async (name: PermissionName) =>
  (await navigator.permissions.query({ name })).state === 'granted';

const hasMicrophone = async () =>
  (await navigator.mediaDevices.enumerateDevices()).some(({ kind }) => kind === 'audioinput');

/** The browser's own say. The panel can refuse on top of it. */
const BROWSER: Record<PermissionKind, Record<'check' | 'request', () => Promise<boolean>>> = {
  microphone: {
    // With no microphone there is nothing to ask for, and the test sounds should still be heard.
    check: async () => (await isGranted('microphone')) || !(await hasMicrophone()),
    request: () =>
      openHardware()
        .then(closeHardware)
        .then(
          () => true,
          () => false,
        ),
  },
  notifications: { check: async () => true, request: async () => true },
  location: {
    check: () => isGranted('geolocation'),
    request: () =>
      new Promise(resolve =>
        navigator.geolocation.getCurrentPosition(
          () => resolve(true),
          error => resolve(error.code !== error.PERMISSION_DENIED),
          { timeout: 1 },
        ),
      ),
  },
};

const isAllowed = (kind: PermissionKind) => !usePhone.getState().refused.includes(kind);

export const permissions: Permissions = {
  check: async kind => isAllowed(kind) && BROWSER[kind].check(),
  request: async kind =>
    isAllowed(kind) && ((await BROWSER[kind].check()) || BROWSER[kind].request()),
  async openSettings() {
    usePhone.setState({ settingsOpen: true });
    // A page cannot open the browser's settings, but it can bring its prompt back.
    permissions.request('microphone');
  },
};

export function onPermissionChange(listener: () => void) {
  usePhone.subscribe((now, before) => now.refused !== before.refused && listener());
  BROWSER_PERMISSIONS.forEach(async name =>
    (await navigator.permissions.query({ name })).addEventListener('change', listener),
  );
}
