import { type PropsWithChildren, useState } from 'react';
import { Content, Footer } from '../../components/layout';
import { Caption, LinkButton, NoticeCard, Row } from '../../components/ui';
import type { FreshLetter } from '../../services/case/letterWriting';
import { useConfirm } from '../forms/useConfirm';
import { CautionsCard } from './CautionsCard';
import { ChangedFactsSheet } from './ChangedFactsSheet';
import { LetterActions } from './LetterActions';
import { LetterPage } from './LetterPage';
import { useDraft } from './useDraft';

interface Props {
  letter: FreshLetter;
  onOutdated(latest: FreshLetter | null): void;
}

/** One draft, below whatever chooses it. */
export function LetterEditor({ letter, onOutdated, children }: PropsWithChildren<Props>) {
  const { text, isEdited, update, edit, bringUpToDate, reset } = useDraft(letter);
  const [showsChanges, setShowsChanges] = useState(false);
  const [ask, dialog] = useConfirm();

  const askToReset = () =>
    ask({
      title: 'Discard your edits?',
      body: 'The changes that you made to this letter’s text will be lost.',
      confirmLabel: 'Discard',
      onConfirm: reset,
    });

  return (
    <>
      <Content>
        {children}
        {update && (
          <NoticeCard
            title="The facts have changed"
            body="Some of this draft is out of date. Your own words will be kept."
            actions={[{ label: 'See what changed', onPress: () => setShowsChanges(true) }]}
          />
        )}
        <LetterPage letter={letter} text={text} onEdit={edit} />
        {isEdited && (
          <Row spread>
            <Caption>Your draft is saved as you type.</Caption>
            <LinkButton label="Reset text" onPress={askToReset} />
          </Row>
        )}
        <CautionsCard letter={letter} />
      </Content>
      <Footer>
        <LetterActions
          letter={letter}
          text={text}
          isStale={update !== null}
          onStale={() => setShowsChanges(true)}
          onOutdated={onOutdated}
        />
      </Footer>
      {showsChanges && update && (
        <ChangedFactsSheet
          update={update}
          onAccept={bringUpToDate}
          onClose={() => setShowsChanges(false)}
        />
      )}
      {dialog}
    </>
  );
}
