import type { NotificationAction } from '../../../src/types';
import type { BrowserMicrophone } from '../device/microphone';
import { query, usePhone } from '../phoneState';
import { Card } from './Card';
import { Icon } from './Icon';
import { Notifications } from './Notifications';
import { PermissionSwitches } from './PermissionSwitches';
import { SoundsCard } from './SoundsCard';

const FREE_SPACES = { Plenty: null, '150 MB': 150e6, '40 MB': 40e6 };
const MICROPHONE_FAULTS = {
  'Phone call': 'call',
  Blocked: 'blocked',
  Dropouts: 'dropouts',
} as const;

/** A popover is drawn in the top layer, which is the way out of the body that frames the app. */
const showBesideFrame = (panel: HTMLElement | null) => panel?.showPopover();

interface PanelProps {
  microphone: BrowserMicrophone;
  onAction(action: NotificationAction): void;
}

export function Panel({ microphone, onAction }: PanelProps) {
  const microphoneFault = usePhone(phone => phone.microphoneFault);
  const freeBytes = usePhone(phone => phone.freeBytes);
  const isSample = query.has('sample');

  return (
    <aside className="system panel" aria-label="Dev panel" popover="manual" ref={showBesideFrame}>
      <header className="line">
        <div className="grow">
          <h2>Dev panel</h2>
          <small>{isSample ? 'Sample data, reset at each load' : 'Saved on this computer'}</small>
        </div>
        <a href={isSample ? '/' : '/?sample'}>{isSample ? 'Back to my data' : 'Try sample data'}</a>
      </header>

      <Card title="Notifications">
        <Notifications onAction={onAction} />
      </Card>

      <SoundsCard microphone={microphone} />

      <Card title="Permissions" hint="Switch off to refuse">
        <PermissionSwitches />
      </Card>

      <Card title="Faults" hint="Space is checked every 30 s">
        <div className="line" role="group" aria-label="Free space">
          <Icon name="hard-drive" />
          <span className="grow">Free space</span>
          {Object.entries(FREE_SPACES).map(([label, bytes]) => (
            <button
              key={label}
              className="pill"
              aria-pressed={bytes === freeBytes}
              onClick={() => usePhone.setState({ freeBytes: bytes })}
            >
              {label}
            </button>
          ))}
        </div>
        <div className="line" role="group" aria-label="Microphone fault">
          <Icon name="microphone-slash" />
          <span className="grow">Audio</span>
          {Object.entries(MICROPHONE_FAULTS).map(([label, fault]) => (
            <button
              key={label}
              className="pill"
              aria-pressed={fault === microphoneFault}
              onClick={() =>
                usePhone.setState({ microphoneFault: fault === microphoneFault ? null : fault })
              }
            >
              {label}
            </button>
          ))}
        </div>
      </Card>
    </aside>
  );
}
