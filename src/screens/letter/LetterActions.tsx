import { useState } from 'react';
import { attempt, Button, ButtonRow, Caption, Progress, showToast } from '../../components/ui';
import { isFriendlyNote } from '../../documents';
import { tidyText } from '../../domain/text/typedText';
import { useJobProgress, useRuntime } from '../../hooks';
import type { FreshLetter } from '../../services/case/letterWriting';
import type { Export, LetterText } from '../../types';
import { useSentQuestion } from '../case/useSentQuestion';
import { useAppNavigation } from '../routes';

interface Props {
  letter: FreshLetter;
  text: LetterText;
  /** The draft is behind the letter on screen. */
  isStale: boolean;
  onStale(): void;
  /** The letter on screen is behind the records. */
  onOutdated(latest: FreshLetter | null): void;
}

const printOf = ({ page }: FreshLetter, text: LetterText) => JSON.stringify([page, text]);

export function LetterActions({ letter, text, isStale, onStale, onOutdated }: Props) {
  const { database, exporting, letterWriting } = useRuntime();
  const navigation = useAppNavigation();
  const progress = useJobProgress('letter');
  const [askWhetherSent, sentSheet] = useSentQuestion();
  const [isBusy, setIsBusy] = useState(false);
  const [last, setLast] = useState<{ contents: string; made: Export }>();

  /** While these are the same, the letter need not be exported twice. */
  const contentsNow = () => printOf(letter, text) + database.incidents.count(letter.selection);

  /** Gives nothing while the resident has yet to see a change in the facts. */
  async function make() {
    if (isStale) {
      return onStale();
    }
    const latest = await letterWriting.freshLetter(letter.kind, letter.selection);
    if (!latest || printOf(latest, latest.text) !== printOf(letter, letter.text)) {
      onOutdated(latest);
      return showToast('failed', 'The facts have just changed', 'Look over the letter once more.');
    }
    const made = await letterWriting.make(latest, text);
    setLast(made ? { contents: contentsNow(), made } : last);
    return made;
  }

  async function run(work: () => Promise<void>) {
    setIsBusy(true);
    await attempt('Could not make the letter', work);
    setIsBusy(false);
  }

  const exportLetter = () =>
    run(async () => {
      const made = await make();
      if (
        made &&
        (await attempt('Saved to Exports, but not shared', () => exporting.share(made)))
      ) {
        askWhetherSent(made.id);
      }
    });

  const sendEvidence = () =>
    run(async () => {
      const made = !isStale && last?.contents === contentsNow() ? last.made : await make();
      if (made) {
        navigation.navigate('SendEvidence', {
          selection: letter.selection,
          letterExportId: made.id,
        });
      }
    });

  const whyDisabled =
    (!letter.evidence.profile.fullName && 'Add your name first.') ||
    (!letter.evidence.profile.address && 'Add your address first.') ||
    (!letter.evidence.recipient.name && 'Add the recipient’s name first.') ||
    (!tidyText(text.opening) && 'The letter needs some text.');
  const disabled = !!whyDisabled || isBusy;

  return (
    <>
      {progress !== null && <Progress label="Making the letter" fraction={progress} />}
      {whyDisabled && <Caption centered>{whyDisabled}</Caption>}
      {isFriendlyNote(letter.choice) ? (
        <Button label="Export letter" disabled={disabled} onPress={exportLetter} />
      ) : (
        <ButtonRow>
          <Button
            label="Send evidence"
            kind="outlined"
            disabled={disabled}
            onPress={sendEvidence}
          />
          <Button label="Export letter" disabled={disabled} onPress={exportLetter} />
        </ButtonRow>
      )}
      {sentSheet}
    </>
  );
}
