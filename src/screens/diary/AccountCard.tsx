import type { PropsWithChildren } from 'react';
import { describePartClaims } from '../../components/incidents';
import { attempt, Caption, Card } from '../../components/ui';
import { useRuntime } from '../../hooks';
import type { Incident } from '../../types';
import { AccountFields } from './AccountFields';

/** The account of some incidents, given oldest first. Each tap and keystroke is saved. */
export function AccountCard({ incidents, children }: PropsWithChildren<{ incidents: Incident[] }>) {
  const { setAccount } = useRuntime().incidents;
  const partClaims = describePartClaims(incidents);

  return (
    <Card title="How did it affect you?">
      {children}
      <AccountFields
        holders={incidents}
        onChange={(ids, change) =>
          attempt('Could not save your account', () => setAccount(ids, change))
        }
      />
      {partClaims.length > 0 && <Caption>{partClaims.join('\n')}</Caption>}
    </Card>
  );
}
