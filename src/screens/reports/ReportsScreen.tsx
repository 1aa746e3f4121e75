import { Card } from '../../components/ui';
import { BackupOffer } from '../backup/BackupOffer';
import { CaseCard } from '../case/CaseCard';
import { Notices } from '../notices/Notices';
import { TabPage } from '../pages/TabPage';
import { DateChoice } from './DateChoice';
import { ExportList } from './ExportList';
import { IncidentChoice } from './IncidentChoice';
import { MakeCard } from './MakeCard';
import { useSelection } from './useSelection';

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
              <DateChoice {...state} />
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
