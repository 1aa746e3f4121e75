import type { PermissionKind } from '../../types';
import type { Core } from '../core';

const KINDS: PermissionKind[] = ['microphone', 'notifications', 'location'];

export function createPermissions({ device: { permissions }, stores: { shell } }: Core) {
  function remember(kind: PermissionKind, isGranted: boolean) {
    const { granted } = shell.getState();
    if (granted[kind] !== isGranted) {
      shell.setState({ granted: { ...granted, [kind]: isGranted } });
    }
    return isGranted;
  }

  return {
    async refresh() {
      await Promise.all(
        KINDS.map(async kind => remember(kind, await permissions.check(kind).catch(() => false))),
      );
    },
    request: async (kind: PermissionKind) =>
      remember(kind, await permissions.request(kind).catch(() => false)),
    openSettings: () => permissions.openSettings(),
  };
}

export type PermissionService = ReturnType<typeof createPermissions>;
