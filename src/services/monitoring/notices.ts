import { NOTICES } from '../../domain/sessions/notices';
import { stamp } from '../../domain/time/timestamps';
import type { Notice, NoticeKind, Session, Timestamp } from '../../types';
import type { Core } from '../core';

/** A notice often reports a full disk, so it must come and go even when it cannot be stored. */
function tryToStore(write: () => void) {
  try {
    write();
  } catch {}
}

const without = (notices: Notice[], kind: NoticeKind) =>
  notices.filter(notice => notice.kind !== kind);

function show({ database, stores }: Core, notice: Notice) {
  stores.shell.setState(({ notices }) => ({ notices: [notice, ...without(notices, notice.kind)] }));
  tryToStore(() => database.notices.save(notice));
}

export const hasNotice = ({ stores }: Core, kind: NoticeKind) =>
  stores.shell.getState().notices.some(notice => notice.kind === kind);

export function raiseNotice(
  core: Core,
  kind: NoticeKind,
  sessionId: string | null,
  at = stamp(core.device.clock),
) {
  show(core, { kind, sessionId, at, resumedAt: null });
}

export function dismissNotice(core: Core, kind: NoticeKind) {
  if (hasNotice(core, kind)) {
    core.stores.shell.setState(({ notices }) => ({ notices: without(notices, kind) }));
    tryToStore(() => core.database.notices.remove(kind));
  }
}

/** Adds to the notice of a session's interruption that monitoring went on. */
export function noteResumption(core: Core, { endReason }: Session, resumedAt: Timestamp) {
  const notice = core.stores.shell.getState().notices.find(each => each.kind === endReason);
  if (notice) {
    show(core, { ...notice, resumedAt });
  }
}

const notify = ({ device }: Core, kind: NoticeKind) =>
  device.notifier.showNotice(NOTICES[kind]).catch(() => {});

/** A notice that should not wait until the app is opened. */
export function warn(core: Core, kind: NoticeKind, sessionId: string | null) {
  raiseNotice(core, kind, sessionId);
  notify(core, kind);
}

/** Notices stand on the tabs, and another screen may be open. */
export function tellIfInFront({ stores: { shell } }: Core, stoppedBy: NoticeKind) {
  if (shell.getState().inFront) {
    shell.setState({ stoppedBy });
  }
}

export function announceEnd(core: Core, cause: NoticeKind) {
  tellIfInFront(core, cause);
  return notify(core, cause);
}
