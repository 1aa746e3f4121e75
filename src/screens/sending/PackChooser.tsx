import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Caption, CardBand, CardSlice, type Option, Segmented } from '../../components/ui';
import { toggled } from '../../domain/lists/ids';
import type { Candidate } from '../../domain/sending/candidates';
import {
  type PackChoice,
  type PackContents,
  type PackKind,
  shortlistOf,
  suggestedChoice,
} from '../../domain/sending/pack';
import { countOf, formatCount } from '../../domain/text/format';
import { useStore } from '../../hooks';
import { SPACE } from '../../theme';
import { useConfirm } from '../forms/useConfirm';
import { SPEECH_WARNING } from '../settings/texts';
import { DocumentsCard } from './DocumentsCard';
import { RecordingRow } from './RecordingRow';
import { SendFooter } from './SendFooter';

const KINDS: Option<PackKind>[] = [
  { value: 'email', label: 'For an email' },
  { value: 'everything', label: 'Everything' },
];

const ABOUT_KINDS: Record<PackKind, string> = {
  email: 'Separate files, with the loudest 30\u00a0s of the worst disturbances across these dates.',
  everything: 'One ZIP file, with each recording in full and a checksum for every file.',
};

const idOf = ({ disturbance }: Candidate) => disturbance.id;

export function PackChooser({ contents }: { contents: PackContents }) {
  const { candidates } = contents;
  const hasAudio = candidates.length > 0;
  const isMaking = useStore('job', job => job.kind === 'sendEvidence');
  const [ask, dialog] = useConfirm();
  const [kind, setKind] = useState<PackKind>('email');
  const [ownChoices, setOwnChoices] = useState<Partial<Record<PackKind, PackChoice>>>({});
  const [showsAll, setShowsAll] = useState(false);
  const suggested = useMemo(() => suggestedChoice(contents, kind), [contents, kind]);
  const shortlist = useMemo(
    () => new Set([...suggested.recordingIds, ...shortlistOf(candidates, kind).map(idOf)]),
    [suggested, candidates, kind],
  );

  const choice = ownChoices[kind] ?? suggested;
  const change = (changes: Partial<PackChoice>) =>
    setOwnChoices({ ...ownChoices, [kind]: { ...choice, ...changes } });
  const ticked = new Set(choice.recordingIds);
  const tickedCount = candidates.filter(each => ticked.has(idOf(each))).length;
  const shown = candidates
    .filter(each => showsAll || shortlist.has(idOf(each)) || ticked.has(idOf(each)))
    .reverse();

  function changeWithCare(addsSpeech: boolean, changes: Partial<PackChoice>) {
    const onConfirm = () => change(changes);
    if (addsSpeech) {
      const body = `${SPEECH_WARNING.text} Listen first, and leave it out if words can be made out.`;
      ask({ title: SPEECH_WARNING.title, body, confirmLabel: 'Include it', onConfirm });
    } else {
      onConfirm();
    }
  }

  const toggle = (candidate: Candidate) =>
    changeWithCare(candidate.mayHoldSpeech && !ticked.has(idOf(candidate)), {
      recordingIds: toggled(choice.recordingIds, [idOf(candidate)]),
    });

  const toggleUncut = (candidate: Candidate) =>
    changeWithCare(candidate.uncutAddsSpeech && !choice.uncutIds.includes(idOf(candidate)), {
      uncutIds: toggled(choice.uncutIds, [idOf(candidate)]),
    });

  function listAction() {
    if (shortlist.size < candidates.length) {
      const label = showsAll ? 'Show fewer' : `Show all ${formatCount(candidates.length)}`;
      return { label, onPress: () => setShowsAll(!showsAll) };
    }
    if (suggested.recordingIds.length > 1) {
      const recordingIds = tickedCount > 0 ? [] : suggested.recordingIds;
      const label = tickedCount > 0 ? 'Select none' : 'Select all';
      return { label, onPress: () => change({ recordingIds }) };
    }
  }

  return (
    <>
      <FlatList
        // A tick would come too late for the files that are being made.
        aria-hidden={isMaking}
        style={isMaking && styles.locked}
        data={shown}
        keyExtractor={idOf}
        initialNumToRender={15}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            {hasAudio && (
              <>
                <Segmented label="What to send" options={KINDS} value={kind} onChange={setKind} />
                <Caption style={styles.about}>{ABOUT_KINDS[kind]}</Caption>
              </>
            )}
            <DocumentsCard
              contents={contents}
              ticked={choice.documents}
              onToggle={document => change({ documents: toggled(choice.documents, [document]) })}
            />
            {hasAudio && (
              <CardBand
                title={tickedCount > 0 ? countOf(tickedCount, 'recording') : 'No recordings'}
                action={listAction()}
              />
            )}
          </>
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === shown.length - 1}>
            <RecordingRow
              candidate={item}
              choice={choice}
              ticked={ticked.has(idOf(item))}
              onToggle={() => toggle(item)}
              onToggleUncut={() => toggleUncut(item)}
            />
          </CardSlice>
        )}
        ListFooterComponent={
          shown.length > 0 ? (
            <Caption style={[styles.about, styles.footer]}>
              The report lists each recording, with how much louder it was made.{' '}
              {SPEECH_WARNING.text}
            </Caption>
          ) : null
        }
        ListEmptyComponent={
          <Caption style={[styles.about, styles.footer]}>
            None of these disturbances has audio on this phone.
          </Caption>
        }
      />
      <SendFooter contents={contents} choice={choice} />
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.md },
  locked: { pointerEvents: 'none', opacity: 0.4 },
  header: { gap: SPACE.md },
  footer: { marginTop: SPACE.md },
  about: { paddingHorizontal: SPACE.xs },
});
