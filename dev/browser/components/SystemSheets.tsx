import type { CSSProperties, ReactNode } from 'react';
import { Modal } from 'react-native';
import { totalBytesOf } from '../../../src/domain/storage/freeSpace';
import { formatBytes } from '../../../src/domain/text/format';
import { type SharedFile, type Sharing, useSharing } from '../device/sharer';
import { usePhone } from '../phoneState';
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

const FileTile = ({ name, bytes, children }: SharedFile & { children?: ReactNode }) => (
  <div className="tile">
    <Icon name={name.endsWith('.wav') ? 'file-audio' : 'file-lines'} />
    <span className="grow">
      <strong>{name}</strong>
      <small>{formatBytes(bytes)}</small>
    </span>
    {children}
  </div>
);

const OneFile = (file: SharedFile) => (
  <>
    <FileTile {...file} />
    <div className="pair">
      <a className="pill chosen" href={file.url} target="_blank" rel="noreferrer">
        Open
      </a>
      <a className="pill chosen" href={file.url} download={file.name}>
        Download
      </a>
    </div>
  </>
);

const SCROLLING_LIST: CSSProperties = {
  display: 'grid',
  gap: 8,
  maxHeight: '50vh',
  overflowY: 'auto',
};

const SeveralFiles = ({ files }: { files: SharedFile[] }) => (
  <>
    <small>
      {files.length} files · {formatBytes(totalBytesOf(files))}
    </small>
    <div style={SCROLLING_LIST}>
      {files.map(file => (
        <FileTile key={file.url} {...file}>
          <a className="pill" href={file.url} download={file.name}>
            Download
          </a>
        </FileTile>
      ))}
    </div>
  </>
);

const ShareSheet = ({ files, close }: Sharing) => (
  <Sheet title="Share" closeLabel="Cancel" onClose={close}>
    {files.length === 1 ? <OneFile {...files[0]} /> : <SeveralFiles files={files} />}
  </Sheet>
);

/** What the phone's system would lay over the app. */
export function SystemSheets() {
  const { settingsOpen, saveFailure } = usePhone();
  const sharing = useSharing();
  return (
    <>
      {sharing && <ShareSheet {...sharing} />}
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
