import type { ReactElement } from 'react';
import { VirtualizedList, type VirtualizedListProps } from 'react-native';

/** An array, or rows that are read as they are needed. One that was deleted meanwhile is undefined. */
export interface Rows<Row> {
  length: number;
  at(index: number): Row | undefined;
}

interface Props<Row> extends Omit<VirtualizedListProps<Row | undefined>, 'renderItem'> {
  rows: Rows<Row>;
  renderRow(row: Row, index: number): ReactElement;
}

/** Asks only for the rows within two screens of those in view. */
export const LongList = <Row extends object>({ rows, renderRow, ...props }: Props<Row>) => (
  <VirtualizedList<Row | undefined>
    data={rows}
    getItem={(data: Rows<Row>, index) => data.at(index)}
    getItemCount={(data: Rows<Row>) => data.length}
    renderItem={({ item, index }) => (item ? renderRow(item, index) : null)}
    keyExtractor={(row, index) => String(row && 'id' in row ? row.id : index)}
    windowSize={5}
    {...props}
  />
);
