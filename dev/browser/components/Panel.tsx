import type { ReactNode } from 'react';
import { READ_MS } from '../../../src/domain/audio/pcm';
import type { NotificationAction } from '../../../src/types';
import { type SoundRead, synthesise } from '../../sample/sounds';
import type { BrowserMicrophone } from '../device/microphone';
import { query, usePhone } from '../phoneState';
import { TEST_SOUNDS } from '../testSounds';
import { Icon } from './Icon';
import { Notifications } from './Notifications';
import { PermissionSwitches } from './PermissionSwitches';

const FREE_SPACES = { Plenty: null, '150 MB': 150e6, '40 MB': 40e6 };

const MICROPHONE_HINTS = {
  closed: 'The app is not listening',
  live: 'Mixed into your microphone',
  testSoundsOnly: 'No microphone: only these',
};

const Card = (props: { title: string; hint?: string; children: ReactNode }) => (
  <section className="card" aria-label={props.title}>
    <header>
      <h3>{props.title}</h3>
      <small>{props.hint}</small>
    </header>
    <div>{props.children}</div>
  </section>
);

/** A popover is drawn in the top layer, which is the way out of the body that frames the app. */
const showBesideFrame = (panel: HTMLElement | null) => panel?.showPopover();

interface PanelProps {
  microphone: BrowserMicrophone;
  onAction(action: NotificationAction): void;
}

export function Panel({ microphone, onAction }: PanelProps) {
  const microphoneState = usePhone(phone => phone.microphone);
  const freeBytes = usePhone(phone => phone.freeBytes);
  const isClosed = microphoneState === 'closed';
  const isSample = query.has('sample');

  function play(reads: SoundRead[], button: HTMLElement) {
    microphone.mixIn(synthesise(reads));
    button.animate({ backgroundSize: ['0% 100%', '100% 100%'] }, reads.length * READ_MS);
  }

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

      <Card title="Test sounds" hint={MICROPHONE_HINTS[microphoneState]}>
        <div className="pair">
          {TEST_SOUNDS.map(({ name, detail, icon, reads }) => (
            <button
              key={name}
              className="tile sound"
              disabled={isClosed}
              onClick={event => play(reads, event.currentTarget)}
            >
              <Icon name={icon} />
              <span>
                <strong>{name}</strong>
                <small>{detail}</small>
              </span>
            </button>
          ))}
        </div>
      </Card>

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
        <div className="line">
          <Icon name="phone" />
          <span className="grow">Interruption</span>
          <button className="pill" disabled={isClosed} onClick={microphone.interrupt}>
            Make a phone call
          </button>
        </div>
      </Card>
    </aside>
  );
}
