import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Figures, NoticeCard } from '../../components/ui';
import type { RecordCounts } from '../../domain/backup/manifest';
import { NoRoomError } from '../../domain/storage/freeSpace';
import { formatCount } from '../../domain/text/format';
import { SPACE } from '../../theme';

export const SheetContent = ({ children }: PropsWithChildren) => (
  <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

export const CountFigures = ({ counts }: { counts: RecordCounts }) => (
  <Figures
    figures={[
      { label: 'Sessions', value: formatCount(counts.sessions) },
      { label: 'Incidents', value: formatCount(counts.incidents) },
      { label: 'Exports', value: formatCount(counts.exports) },
    ]}
  />
);

interface FailureProps {
  title: string;
  error: Error;
  onFreeSpace?(neededBytes: number): void;
}

/** A toast would lie behind the sheet. */
export function Failure({ title, error, onFreeSpace }: FailureProps) {
  const actions =
    onFreeSpace && error instanceof NoRoomError
      ? [{ label: 'See what can be freed', onPress: () => onFreeSpace(error.neededBytes) }]
      : undefined;
  return <NoticeCard edge="over" title={title} body={error.message} actions={actions} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
