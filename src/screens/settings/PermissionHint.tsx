import { attempt, Caption, Fill, LinkButton, Row } from '../../components/ui';
import { useRuntime, useStore } from '../../hooks';
import type { PermissionKind } from '../../types';

/** Shown under a setting for as long as its permission is refused. */
export function PermissionHint({ kind, text }: { kind: PermissionKind; text: string }) {
  const { permissions } = useRuntime();
  const isGranted = useStore('shell', shell => shell.granted[kind]);
  // Once the system has stopped asking, only its settings can give the permission.
  const allow = async () => (await permissions.request(kind)) || permissions.openSettings();

  return (
    !isGranted && (
      <Row>
        <Fill>
          <Caption color="nearText">{text}</Caption>
        </Fill>
        <LinkButton label="Allow" onPress={() => attempt('Could not open settings', allow)} />
      </Row>
    )
  );
}
