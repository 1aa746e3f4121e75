import { useStore } from 'zustand';
import { Progress } from '../../components/ui';
import { useRuntime } from '../../hooks';

export function GroupingProgress() {
  const fraction = useStore(useRuntime().review.state, ({ progress }) => progress);
  return <Progress label="Grouping the sounds" fraction={fraction} />;
}
