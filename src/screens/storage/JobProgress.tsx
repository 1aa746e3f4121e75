import { Fill, LinkButton, Progress, Row } from '../../components/ui';
import { useRuntime, useStore } from '../../hooks';

interface Props {
  label: string;
  fraction: number;
}

export const CancellableProgress = ({
  label,
  fraction,
  cancelling,
  onCancel,
}: Props & { cancelling: boolean; onCancel(): void }) => (
  <Row>
    <Fill>
      <Progress label={cancelling ? 'Cancelling' : label} fraction={fraction} />
    </Fill>
    <LinkButton label="Cancel" disabled={cancelling} onPress={onCancel} />
  </Row>
);

/** The running job's progress, with Cancel. */
export function JobProgress(progress: Props) {
  const { jobs } = useRuntime();
  const cancelling = useStore('job', job => job.cancelling);
  return <CancellableProgress {...progress} cancelling={cancelling} onCancel={jobs.cancel} />;
}
