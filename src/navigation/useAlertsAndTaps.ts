import { useEffect } from 'react';
import { showToast } from '../components/ui';
import { useRuntime } from '../hooks';
import { useAppNavigation } from '../screens/routes';

/** Shows in-app alerts and follows tapped notifications, on whichever screen is open. */
export function useAlertsAndTaps() {
  const { shell } = useRuntime().stores;
  const navigation = useAppNavigation();

  useEffect(() => {
    const openIncidents = () =>
      navigation.popTo('Tabs', { screen: 'Incidents', params: { opening: {} } });

    function follow() {
      const { inFront, alert, tapped } = shell.getState();
      if (!inFront || !(alert || tapped)) {
        return;
      }
      shell.setState({ alert: null, tapped: null });
      if (alert) {
        showToast('alert', alert.title, alert.body, openIncidents);
      }
      if (tapped === 'openIncidents') {
        openIncidents();
      } else if (tapped === 'openMeter') {
        navigation.popTo('Tabs', { screen: 'Meter' });
      }
    }

    follow();
    return shell.subscribe(follow);
  }, [shell, navigation]);
}
