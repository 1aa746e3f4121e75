import { useQuery } from '../../hooks';
import { latestNoise } from '../../services/case/standing';

/** Whether the dispute is about building work, which has hours of its own. */
export const useIsBuildingNoise = () =>
  useQuery(database => latestNoise(database).noiseType === 'construction', []);
