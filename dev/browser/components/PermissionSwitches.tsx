import { permissions } from '../device/permissions';
import { setRefused, usePhone } from '../phoneState';
import { Icon } from './Icon';

const SWITCHES = [
  { kind: 'microphone', label: 'Microphone', icon: 'microphone' },
  { kind: 'notifications', label: 'Notifications', icon: 'bell' },
  { kind: 'location', label: 'Location', icon: 'location-dot' },
] as const;

export function PermissionSwitches() {
  const refused = usePhone(phone => phone.refused);
  return SWITCHES.map(({ kind, label, icon }) => (
    <label key={kind} className="line">
      <Icon name={icon} />
      <span className="grow">{label}</span>
      <input
        type="checkbox"
        role="switch"
        className="switch"
        checked={!refused.includes(kind)}
        onChange={({ target }) => {
          setRefused(kind, !target.checked);
          permissions.request(kind);
        }}
      />
    </label>
  ));
}
