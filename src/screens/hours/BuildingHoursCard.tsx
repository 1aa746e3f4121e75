import { Button, Caption, Card, Text } from '../../components/ui';
import { buildingHoursOf, windowsOutside } from '../../domain/hours/buildingHours';
import { formatQuietHours } from '../../domain/text/format';
import { useProfile, useSettings } from '../../hooks';
import type { QuietWindow } from '../../types';
import { useConfirm } from '../forms/useConfirm';
import { CountryFields } from '../profile/CountryFields';

const STATUS = { law: 'Law', guidance: 'Guidance' };

export function BuildingHoursCard({ onUse }: { onUse(windows: QuietWindow[]): void }) {
  const profile = useProfile();
  const { quietHours } = useSettings();
  const [ask, dialog] = useConfirm();
  const hours = buildingHoursOf(profile);
  const outside = hours ? windowsOutside(hours) : [];

  const askToUse = () =>
    ask({
      title: 'Replace your quiet hours?',
      body: 'All the time outside the building hours becomes quiet hours.',
      confirmLabel: 'Replace',
      onConfirm: () => onUse(outside),
    });

  return (
    <Card title="Building hours" summary={hours ? STATUS[hours.status] : undefined}>
      <CountryFields isForLetter={false} />
      {hours ? (
        <>
          <Text weight="medium">{formatQuietHours(hours.permitted)}</Text>
          <Caption>{hours.scope} A permit or a local rule can set other hours.</Caption>
          <Button
            small
            kind="outlined"
            label="Make all other hours quiet"
            whyDisabled={
              formatQuietHours(outside) === formatQuietHours(quietHours) &&
              'Your quiet hours follow these.'
            }
            onPress={askToUse}
          />
        </>
      ) : (
        <Caption>
          Earwitness has no usual hours for this place. Ask your council, or look at the site’s
          permit, and add them above.
        </Caption>
      )}
      {dialog}
    </Card>
  );
}
