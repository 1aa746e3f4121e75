import type { PropsWithChildren } from 'react';
import { Page, TabHeader } from '../../components/layout';
import { IconButton } from '../../components/ui';
import { useOtherScheme } from '../../theme';
import { useSaveSettings } from '../forms/useSave';
import { SessionTimer } from './SessionTimer';

export function TabPage({ title, children }: PropsWithChildren<{ title: string }>) {
  const saveSettings = useSaveSettings();
  const other = useOtherScheme();

  return (
    <Page aboveTabs>
      <TabHeader title={title}>
        <SessionTimer />
        <IconButton
          label={`Switch to ${other} theme`}
          icon={other === 'dark' ? 'moon' : 'circle-half-stroke'}
          onPress={() => saveSettings({ colorScheme: other })}
        />
      </TabHeader>
      {children}
    </Page>
  );
}
