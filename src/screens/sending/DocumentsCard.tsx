import { useMemo } from 'react';
import { Card, IconDisc } from '../../components/ui';
import {
  documentBytesOf,
  isLetterCurrent,
  type PackContents,
  type PackDocument,
} from '../../domain/sending/pack';
import { countOf, formatBytes, formatDayAndClock } from '../../domain/text/format';
import { TOUCH_SIZE } from '../../theme';
import { MissingSender } from '../reports/MissingSender';
import { TickRow } from './TickRow';

interface Props {
  contents: PackContents;
  ticked: PackDocument[];
  onToggle(document: PackDocument): void;
}

const ICONS = { letter: 'envelope', report: 'file-pdf', csv: 'table' } as const;

export function DocumentsCard({ contents, ticked, onToggle }: Props) {
  const { evidence, letter } = contents;
  const bytes = useMemo(() => documentBytesOf(contents), [contents]);
  const isCurrent = useMemo(() => isLetterCurrent(contents), [contents]);
  const rowOf = (document: PackDocument) => ({
    leading: <IconDisc name={ICONS[document]} size={TOUCH_SIZE} />,
    ticked: ticked.includes(document),
    onToggle: () => onToggle(document),
  });

  return (
    <Card title="Documents">
      {letter && (
        <TickRow
          {...rowOf('letter')}
          title={letter.recipientName ? `Letter to ${letter.recipientName}` : 'Letter'}
          details={[`Made ${formatDayAndClock(letter.createdAt)}`, formatBytes(bytes.letter)]}
          caution={!isCurrent && 'Its figures may differ from this report’s'}
        />
      )}
      <TickRow
        {...rowOf('report')}
        title="Report and diary"
        details={[
          countOf(evidence.disturbances.length, 'disturbance'),
          `about ${formatBytes(bytes.report)}`,
        ]}
      />
      <TickRow
        {...rowOf('csv')}
        title="Spreadsheet (CSV)"
        details={[
          countOf(evidence.incidents.length, 'incident'),
          `about ${formatBytes(bytes.csv)}`,
        ]}
      />
      {ticked.includes('report') && <MissingSender />}
    </Card>
  );
}
