import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { formatBytes } from '../../../src/domain/text/format';
import { type SharedFile, usePhone } from '../phoneState';
import { Icon } from './Icon';
import { PermissionSwitches } from './PermissionSwitches';

interface SheetProps {
  title: string;
  closeLabel: string;
  onClose(): void;
  children: ReactNode;
}

const Sheet = ({ title, closeLabel, onClose, children }: SheetProps) => (
  <Modal transparent aria-label={title} onRequestClose={onClose}>
    <div className="scrim" onClick={onClose} />
    <div className="system sheet">
      <h2>{title}</h2>
      {children}
      <button className="pill" onClick={onClose}>
        {closeLabel}
      </button>
    </div>
  </Modal>
);

const ShareSheet = ({ name, url, mimeType, bytes, close }: SharedFile) => (
  <Sheet title="Share" closeLabel="Cancel" onClose={close}>
    <div className="tile">
      <Icon name={mimeType.startsWith('audio') ? 'file-audio' : 'file-lines'} />
      <span className="grow">
        <strong>{name}</strong>
        <small>
          {mimeType} · {formatBytes(bytes)}
        </small>
      </span>
    </div>
    <div className="pair">
      <a className="pill chosen" href={url} target="_blank" rel="noreferrer">
        Open
      </a>
      <a className="pill chosen" href={url} download={name}>
        Download
      </a>
    </div>
  </Sheet>
);

/** What the phone's system would lay over the app. */
export function SystemSheets() {
  const { sharedFile, settingsOpen, saveFailure } = usePhone();
  return (
    <>
      {sharedFile && <ShareSheet {...sharedFile} />}
      {settingsOpen && (
        <Sheet
          title="System settings"
          closeLabel="Done"
          onClose={() => usePhone.setState({ settingsOpen: false })}
        >
          <PermissionSwitches />
          <small>The browser must allow them too: see the icon in its address bar.</small>
        </Sheet>
      )}
      {saveFailure && (
        <Sheet
          title="Changes are not being saved"
          closeLabel="Reload"
          onClose={() => location.reload()}
        >
          {saveFailure}
        </Sheet>
      )}
    </>
  );
}
