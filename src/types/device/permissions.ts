export type PermissionKind = 'microphone' | 'notifications' | 'location';

export interface Permissions {
  check(kind: PermissionKind): Promise<boolean>;
  request(kind: PermissionKind): Promise<boolean>;
  openSettings(): Promise<void>;
}
