import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  attempt,
  Button,
  ButtonRow,
  Caption,
  Point,
  Row,
  Sheet,
  showToast,
} from '../../components/ui';
import { lettersOf } from '../../documents';
import { placeOf } from '../../domain/profile/countries';
import { formatLongDay } from '../../domain/text/format';
import { useProfile, useRuntime, useToday } from '../../hooks';
import { SPACE } from '../../theme';
import type { Delivery, UnsentLetter } from '../../types';
import { ChipField } from '../forms/ChipField';
import { WheelField } from '../forms/WheelField';
import { DELIVERIES, letterTitleOf } from './eventWording';

function SentSheet({ letter, onClose }: { letter: UnsentLetter; onClose(): void }) {
  const { caseTimeline } = useRuntime();
  const profile = useProfile();
  const today = useToday();
  const [day, setDay] = useState(today);
  const [delivery, setDelivery] = useState<Delivery | null>(null);
  const isTooEarly = day < letter.datedOn;

  function markSent() {
    onClose();
    attempt('Could not add it to your case', async () => {
      await caseTimeline.markSent(letter, { day, delivery: delivery! });
      showToast('done', 'Added to your case');
    });
  }

  return (
    <Sheet
      title="Did you send it?"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Not yet" kind="outlined" onPress={onClose} />
          <Button label="It was sent" disabled={!delivery || isTooEarly} onPress={markSent} />
        </ButtonRow>
      }
    >
      <ScrollView contentContainerStyle={styles.form}>
        <Point
          icon="envelope"
          title={letterTitleOf(letter, lettersOf(placeOf(profile)))}
          text="It is saved in Exports. Once it is sent, your case keeps it and later letters cite it."
        />
        <ChipField
          label="How was it sent?"
          options={DELIVERIES}
          value={delivery}
          onChange={setDelivery}
        />
        <Row>
          <WheelField
            mode="date"
            label="When?"
            title="Day sent"
            value={day}
            maximum={today}
            onChange={setDay}
          />
        </Row>
        {isTooEarly ? (
          <Caption role="alert" color="over" centered>
            The letter is dated {formatLongDay(letter.datedOn, today)}. Choose that day or a later
            one.
          </Caption>
        ) : (
          <Caption centered>
            {delivery
              ? 'Keep any proof that it arrived.'
              : 'Choose how it was sent, or answer later.'}
          </Caption>
        )}
      </ScrollView>
    </Sheet>
  );
}

/** Gives a way to ask whether an exported letter was sent, and the sheet to render for it. */
export function useSentQuestion() {
  const { database } = useRuntime();
  const [letter, setLetter] = useState<UnsentLetter>();
  const ask = (exportId: string) =>
    setLetter(database.unsentLetters.all().find(({ id }) => id === exportId));
  return [
    ask,
    letter && <SentSheet letter={letter} onClose={() => setLetter(undefined)} />,
  ] as const;
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
});
