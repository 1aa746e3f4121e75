import { Button, Caption, NoticeCard } from '../../components/ui';
import { idsOf } from '../../domain/lists/ids';
import type { Incident } from '../../types';
import { useAppNavigation } from '../routes';
import { useSetAside } from './useSetAside';

/** For the top of a screen whose incidents are set aside. */
export function SetAsideNotice({ incidents }: { incidents: Incident[] }) {
  const bringBack = useSetAside(idsOf(incidents), true);
  const isByReview = incidents.every(({ judgedBy }) => judgedBy === 'review');
  return (
    incidents[0].setAside && (
      <NoticeCard
        title={isByReview ? 'Set aside in the review' : 'Set aside'}
        body="It is kept, but stays out of your documents."
        actions={[bringBack]}
      />
    )
  );
}

/** For the foot of a screen whose incidents are not. */
export function SetAsideButton({ incidents }: { incidents: Incident[] }) {
  const setAside = useSetAside(idsOf(incidents), false, useAppNavigation().goBack);
  return (
    !incidents[0].setAside && (
      <>
        <Button {...setAside} icon="box-archive" kind="outlined" small />
        <Caption centered>It is kept, but stays out of your documents.</Caption>
      </>
    )
  );
}
