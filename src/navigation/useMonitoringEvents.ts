import { useEffect } from 'react';
import { showToast } from '../components/ui';
import { countOf, formatDuration } from '../domain/text/format';
import { useRuntime } from '../hooks';
import { useAppNavigation } from '../screens/routes';

/** Shows in-app alerts and saved sessions, and follows tapped notifications, from any screen. */
export function useMonitoringEvents() {
  const { database, stores } = useRuntime();
  const navigation = useAppNavigation();

  useEffect(() => {
    const openIncidents = () =>
      navigation.popTo('Tabs', { screen: 'Incidents', params: { opening: {} } });

    function follow() {
      const { inFront, alert, tapped, savedSessionId } = stores.shell.getState();
      if (!inFront || !(alert || tapped || savedSessionId)) {
        return;
      }
      stores.shell.setState({ alert: null, tapped: null, savedSessionId: null });
      if (alert) {
        showToast('alert', alert.title, alert.body, openIncidents);
      }
      const saved = savedSessionId && database.sessions.find(savedSessionId);
      if (saved) {
        const incidents = countOf(saved.incidentCount, 'incident');
        showToast('done', 'Session saved', `${formatDuration(saved.durationMs)} with ${incidents}`);
        navigation.navigate('Session', { id: saved.id });
      }
      if (tapped === 'openIncidents') {
        openIncidents();
      } else if (tapped === 'openMeter') {
        navigation.popTo('Tabs', { screen: 'Meter' });
      }
    }

    follow();
    return stores.shell.subscribe(follow);
  }, [database, stores, navigation]);
}
