import { NoticeCard, showToast } from '../../components/ui';
import { buildingHoursOf, windowsOutside } from '../../domain/hours/buildingHours';
import { everyDay } from '../../domain/hours/quietHours';
import { sameWindows } from '../../domain/hours/quietRules';
import { COUNTRIES } from '../../domain/profile/countries';
import { DEFAULT_SETTINGS } from '../../domain/settings/defaults';
import { formatHours, formatQuietHours } from '../../domain/text/format';
import { useProfile, useSettings } from '../../hooks';
import type { Profile } from '../../types';
import { useSaveSettings } from '../forms/useSave';
import { useIsBuildingNoise } from '../hours/useIsBuildingNoise';

function offerFor(profile: Profile, isBuildingNoise: boolean) {
  const building = isBuildingNoise && buildingHoursOf(profile);
  const customary = COUNTRIES[profile.country].customaryQuietHours;
  return building
    ? {
        title: `Building hours here are usually ${formatQuietHours(building.permitted)}`,
        label: 'Make all other hours quiet',
        windows: windowsOutside(building),
      }
    : {
        title: `Quiet hours here are usually ${formatHours(customary)}`,
        label: `Use ${formatHours(customary)}`,
        windows: everyDay(customary),
      };
}

/** The usual hours of the place, until the resident has set their own. */
export function QuietHoursOffer() {
  const { quietHours } = useSettings();
  const saveSettings = useSaveSettings();
  const { title, label, windows } = offerFor(useProfile(), useIsBuildingNoise());

  async function accept() {
    if (await saveSettings({ quietHours: windows })) {
      showToast('done', 'Quiet hours changed');
    }
  }

  return (
    sameWindows(quietHours, DEFAULT_SETTINGS.quietHours) &&
    !sameWindows(quietHours, windows) && (
      <NoticeCard
        edge="quietHours"
        title={title}
        body={`Your quiet hours: ${formatQuietHours(quietHours)}.`}
        actions={[{ label, onPress: accept }]}
      />
    )
  );
}
