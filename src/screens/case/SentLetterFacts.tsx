import { Content, Footer } from '../../components/layout';
import { attempt, Button, Card, Facts, Fill, Point, Tile } from '../../components/ui';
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
        <Tile>
          <Fill>
            <Point
              icon="envelope"
              title={letterTitleOf(letter, lettersOf(placeOf(profile)))}
              text="Your case keeps this letter unchanged, even if you delete its export."
            />
          </Fill>
        </Tile>
        <Card title="Details">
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
      </Content>
      <Footer>
        <Button label="Share the letter" icon="share-nodes" onPress={share} />
      </Footer>
    </>
  );
}
