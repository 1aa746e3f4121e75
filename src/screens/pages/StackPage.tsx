import type { PropsWithChildren, ReactNode } from 'react';
import { BackHeader, Page } from '../../components/layout';
import { useAppNavigation } from '../routes';

interface Props {
  title: string;
  /** Says what a title that is only a date stands for. */
  kind?: string;
  action?: ReactNode;
}

export function StackPage({ action, children, ...heading }: PropsWithChildren<Props>) {
  const navigation = useAppNavigation();
  return (
    <Page>
      <BackHeader {...heading} onBack={navigation.goBack}>
        {action}
      </BackHeader>
      {children}
    </Page>
  );
}
