import { Content, Footer } from '../../components/layout';
import { attempt, Button, Caption, Card, Facts } from '../../components/ui';
import { lettersOf } from '../../documents';
import { placeOf } from '../../domain/profile/countries';
import { countOf, formatDate } from '../../domain/text/format';
import { useProfile, useRuntime } from '../../hooks';
import type { LetterCopy, SentLetter } from '../../types';
import { deliveryOf, letterTitleOf } from './eventWording';

export function SentLetterFacts({ letter, copy }: { letter: SentLetter; copy: LetterCopy }) {
  const { exporting } = useRuntime();
  const profile = useProfile();
  const { contact, datedOn, day, replyBy } = letter;
  const share = () =>
    attempt('Could not share the letter', () =>
      exporting.share({ kind: 'letter', fileUri: copy.fileUri }),
    );

  return (
    <>
      <Content>
        <Card title={letterTitleOf(letter, lettersOf(placeOf(profile)))}>
          <Facts
            facts={{
              Address: contact.address || false,
              'Their reference': contact.reference || false,
              Dated: formatDate(datedOn),
              [deliveryOf(letter)]: formatDate(day),
              'Answer asked by': !!replyBy && formatDate(replyBy),
              Diary: copy.incidentCount > 0 && countOf(copy.incidentCount, 'incident'),
            }}
          />
        </Card>
        <Caption centered>It is kept exactly as you sent it.</Caption>
      </Content>
      <Footer>
        <Button label="Share the letter" icon="share-nodes" onPress={share} />
      </Footer>
    </>
  );
}
