import type { PropsWithChildren, ReactNode } from 'react';
import { BackHeader, Page } from '../../components/layout';
import { useAppNavigation } from '../routes';

export function StackPage({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>) {
  const navigation = useAppNavigation();
  return (
    <Page>
      <BackHeader title={title} onBack={navigation.goBack}>
        {action}
      </BackHeader>
      {children}
    </Page>
  );
}
