import type { PropsWithChildren } from 'react';
import { Content, Footer } from '../../components/layout';
import { Button, EmptyState } from '../../components/ui';
import { useAppNavigation } from '../routes';

/** Says what the letter still lacks: a US state, or else incidents. */
export function NoLetter({ lacksState, children }: PropsWithChildren<{ lacksState: boolean }>) {
  const navigation = useAppNavigation();
  return (
    <>
      <Content>
        {children}
        {!lacksState && (
          <EmptyState
            icon="book-open"
            title="This letter needs incidents"
            help="It rests on your diary. A friendly note to the neighbour needs none."
            action={{ label: 'Add to diary', onPress: () => navigation.navigate('DiaryEntry') }}
          />
        )}
      </Content>
      <Footer>
        <Button
          label="Export letter"
          whyDisabled={
            lacksState ? 'Choose your state first.' : 'There is nothing to write about yet.'
          }
          onPress={() => {}}
        />
      </Footer>
    </>
  );
}
