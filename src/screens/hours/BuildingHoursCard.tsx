import { useState } from 'react';
import { Button, Caption, Card, Text } from '../../components/ui';
import { lacksRegion } from '../../documents';
import {
  buildingHoursOf,
  followsBuildingHours,
  windowsOutside,
} from '../../domain/hours/buildingHours';
import { sameWindows } from '../../domain/hours/quietRules';
import { DEFAULT_SETTINGS } from '../../domain/settings/defaults';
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
  const [asksPlace] = useState(lacksRegion(profile));
  const hours = buildingHoursOf(profile);

  function replaceWith(windows: QuietWindow[]) {
    if (sameWindows(quietHours, DEFAULT_SETTINGS.quietHours)) {
      return onUse(windows);
    }
    ask({
      title: 'Replace your quiet hours?',
      body: 'All the time outside the building hours becomes quiet hours.',
      confirmLabel: 'Replace',
      onConfirm: () => onUse(windows),
    });
  }

  return (
    <Card title="Building hours" summary={hours ? STATUS[hours.status] : undefined}>
      {asksPlace && <CountryFields />}
      {hours ? (
        <>
          <Text weight="medium">{formatQuietHours(hours.permitted)}</Text>
          <Caption>{hours.scope} A permit or a local rule can set other hours.</Caption>
          {followsBuildingHours(quietHours, profile) ? (
            <Caption color="accent">All other hours are your quiet hours.</Caption>
          ) : (
            <Button
              small
              kind="outlined"
              label="Make all other hours quiet"
              onPress={() => replaceWith(windowsOutside(hours))}
            />
          )}
        </>
      ) : (
        <Caption>
          {lacksRegion(profile)
            ? 'When a site may make noise depends on where you live.'
            : 'Earwitness has no usual hours for this place. Look at the site’s permit or your local rules, and make all other hours quiet.'}
        </Caption>
      )}
      {dialog}
    </Card>
  );
}
