import { stamp } from '../../domain/time/timestamps';
import type { Notice, NoticeKind } from '../../types';
import type { Core } from '../core';

/** A notice often reports a full disk, so it must come and go even when it cannot be stored. */
function tryToStore(write: () => void) {
  try {
    write();
  } catch {}
}

const without = (notices: Notice[], kind: NoticeKind) =>
  notices.filter(notice => notice.kind !== kind);

export function raiseNotice(
  { device, database, stores }: Core,
  kind: NoticeKind,
  sessionId: string | null,
  at = stamp(device.clock),
) {
  const notice = { kind, sessionId, at };
  stores.shell.setState(({ notices }) => ({ notices: [notice, ...without(notices, kind)] }));
  tryToStore(() => database.notices.save(notice));
}

export function dismissNotice({ database, stores }: Core, kind: NoticeKind) {
  stores.shell.setState(({ notices }) => ({ notices: without(notices, kind) }));
  tryToStore(() => database.notices.remove(kind));
}
