import { Card, type Option, Segmented } from '../../components/ui';
import { type RangeChoice, RECENT_DAYS } from '../../domain/time/ranges';
import { RangeFields } from '../forms/RangeFields';
import { Notices } from '../notices/Notices';
import { TabPage } from '../pages/TabPage';
import { ExportList } from './ExportList';
import { IncidentChoice } from './IncidentChoice';
import { MakeCard } from './MakeCard';
import { useSelection } from './useSelection';

const PERIODS: Option<RangeChoice>[] = [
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
            <Card title="What to include">
              <Segmented
                label="Period"
                options={PERIODS}
                value={state.dates}
                onChange={state.setDates}
              />
              <RangeFields range={state.selection.range} onChange={state.setDates} />
              <IncidentChoice {...state} />
            </Card>
            <MakeCard selection={state.selection} isEmpty={state.chosenCount === 0} />
          </>
        }
      />
    </TabPage>
  );
}
