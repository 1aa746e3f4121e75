import { useEffect } from 'react';
import { showToast } from '../components/ui';
import { NOTICES, pauseMessage } from '../domain/sessions/notices';
import { countOf, formatDuration } from '../domain/text/format';
import { useRuntime } from '../hooks';
import { useAppNavigation } from '../screens/routes';

/** On any screen: shows alerts and each pause or end of monitoring, and follows notifications. */
export function useMonitoringEvents() {
  const { database, stores } = useRuntime();
  const navigation = useAppNavigation();

  useEffect(() => {
    const openIncidents = () =>
      navigation.popTo('Tabs', { screen: 'Incidents', params: { opening: {} } });
    const openMeter = () => navigation.popTo('Tabs', { screen: 'Meter' });

    function follow() {
      const { inFront, alert, tapped, savedSessionId, stoppedBy } = stores.shell.getState();
      if (!inFront || !(alert || tapped || savedSessionId || stoppedBy)) {
        return;
      }
      stores.shell.setState({ alert: null, tapped: null, savedSessionId: null, stoppedBy: null });
      if (alert) {
        showToast('alert', alert.title, alert.body, openIncidents);
      }
      if (stoppedBy) {
        const { pause } = stores.monitoring.getState();
        const { title, body } = pause ? pauseMessage(pause) : NOTICES[stoppedBy];
        showToast('alert', title, body, openMeter);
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
        openMeter();
      }
    }

    follow();
    return stores.shell.subscribe(follow);
  }, [database, stores, navigation]);
}
