import { Card, Chip, type Option, Row, Segmented } from '../../components/ui';
import { RECENT_DAYS } from '../../domain/time/ranges';
import { BackupOffer } from '../backup/BackupOffer';
import { CaseCard } from '../case/CaseCard';
import { RangeFields } from '../forms/RangeFields';
import { Notices } from '../notices/Notices';
import { TabPage } from '../pages/TabPage';
import { ExportList } from './ExportList';
import { IncidentChoice } from './IncidentChoice';
import { MakeCard } from './MakeCard';
import { type PeriodChoice, useSelection } from './useSelection';

const PERIODS: Option<PeriodChoice>[] = [
  ...RECENT_DAYS.map(days => ({ value: days, label: `${days} days` })),
  { value: 'all', label: 'All time' },
];

export function ReportsScreen() {
  const state = useSelection();

  return (
    <TabPage title="Reports">
      <ExportList
        header={
          <>
            <Notices />
            <CaseCard />
            <Card title="What to include">
              <Segmented
                label="Period"
                options={PERIODS}
                value={state.dates}
                onChange={state.setDates}
              />
              {state.hasSentLetter && (
                <Row>
                  <Chip
                    role="radio"
                    label="Since the last letter"
                    icon="envelope"
                    chosen={state.dates === 'sinceLetter'}
                    onPress={() => state.setDates('sinceLetter')}
                  />
                </Row>
              )}
              <RangeFields range={state.selection.range} onChange={state.setDates} />
              <IncidentChoice {...state} />
            </Card>
            <MakeCard {...state} />
            <BackupOffer />
          </>
        }
      />
    </TabPage>
  );
}
