import { NoticeCard, showToast } from '../../components/ui';
import { everyDay, sameHours, uniformHours } from '../../domain/hours/quietHours';
import { COUNTRIES } from '../../domain/profile/countries';
import { formatHours, formatQuietHours } from '../../domain/text/format';
import { useSettings } from '../../hooks';
import type { Country } from '../../types';
import { useSaveSettings } from '../forms/useSave';

export function QuietHoursOffer({ country }: { country: Country }) {
  const { quietHours } = useSettings();
  const saveSettings = useSaveSettings();
  const customary = COUNTRIES[country].customaryQuietHours;
  const own = uniformHours(quietHours);

  async function accept() {
    if (await saveSettings({ quietHours: everyDay(customary) })) {
      showToast('done', `Quiet hours set to ${formatHours(customary)}`);
    }
  }

  return (
    !(own && sameHours(own, customary)) && (
      <NoticeCard
        edge="quietHours"
        title={`Quiet hours here are usually ${formatHours(customary)}`}
        body={`Yours: ${formatQuietHours(quietHours)}.`}
        actions={[{ label: `Use ${formatHours(customary)}`, onPress: accept }]}
      />
    )
  );
}
