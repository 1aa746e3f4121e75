import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  attempt,
  Caption,
  CardBand,
  CardSlice,
  Fill,
  IconButton,
  LongList,
  Point,
  Row,
  Text,
  Tile,
} from '../../components/ui';
import type { ListedExport } from '../../database/exports';
import { countOf, formatDayAndClock, formatRange, unbroken } from '../../domain/text/format';
import { usePagedQuery, useRuntime } from '../../hooks';
import { SPACE } from '../../theme';
import type { ExportKind } from '../../types';
import { useSentQuestion } from '../case/useSentQuestion';
import { useConfirm } from '../forms/useConfirm';

export const EXPORT_NAMES: Record<ExportKind, string> = {
  pdfReport: 'Report',
  letter: 'Letter',
  csv: 'Spreadsheet',
};

function ExportRow({ record }: { record: ListedExport }) {
  const { exporting } = useRuntime();
  const [ask, dialog] = useConfirm();
  const [askIfSent, sentSheet] = useSentQuestion();
  const name = EXPORT_NAMES[record.kind];
  const range = formatRange({ from: record.rangeFrom, to: record.rangeTo });

  const share = () =>
    attempt('Could not share the file', async () => {
      await exporting.share(record);
      askIfSent(record.id);
    });

  const askToDelete = () =>
    ask({
      title: 'Delete this export?',
      body: `${name} for ${range}. Your incidents are kept.`,
      confirmLabel: 'Delete',
      onConfirm: () => attempt('Could not delete the file', () => exporting.remove(record.id)),
    });

  return (
    <Tile stripe="accent">
      <Fill>
        <Text weight="semibold">
          {name} <Caption>{unbroken(`· ${countOf(record.incidentCount, 'incident')}`)}</Caption>
        </Text>
        {!!record.recipientName && <Caption numberOfLines={1}>To {record.recipientName}</Caption>}
        <Caption>{range}</Caption>
        <Caption>Made {formatDayAndClock(record.createdAt)}</Caption>
      </Fill>
      <Row style={styles.buttons}>
        <IconButton label={`Share ${name}`} icon="share-nodes" color="accent" onPress={share} />
        <IconButton label={`Delete ${name}`} icon="trash-can" color="over" onPress={askToDelete} />
      </Row>
      {dialog}
      {sentSheet}
    </Tile>
  );
}

/** The Exports card, under the rest of the screen, which scrolls with it. */
export function ExportList({ header }: { header: ReactNode }) {
  const records = usePagedQuery(useRuntime().database.exports);

  return (
    <LongList
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <CardBand title="Exports" />
        </View>
      }
      ListEmptyComponent={
        <CardSlice first last>
          <Point
            icon="folder-open"
            title="No exports yet"
            text="Each file that you make is kept here."
          />
        </CardSlice>
      }
      rows={records}
      renderRow={(record, index) => (
        <CardSlice first={index === 0} last={index === records.length - 1}>
          <ExportRow record={record} />
        </CardSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.md },
  header: { gap: SPACE.md },
  buttons: { columnGap: 0, marginHorizontal: -SPACE.xs },
});
