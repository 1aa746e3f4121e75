import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../components/ui';
import { NOTICES, pauseMessage } from '../domain/sessions/notices';
import { countOf, formatDuration } from '../domain/text/format';
import { useRuntime } from '../hooks';
import { useAppNavigation } from '../screens/routes';
import { nightInReview, type SessionInReview } from '../services/review/nightInReview';

function describeSaved(night: SessionInReview[]) {
  const total = (field: 'durationMs' | 'incidentCount') =>
    night.reduce((sum, session) => sum + session[field], 0);
  const inSessions = night.length > 1 ? `, in ${night.length} sessions` : '';
  return `${formatDuration(total('durationMs'))} with ${countOf(total('incidentCount'), 'incident')}${inSessions}`;
}

/** On any screen: shows alerts and each pause or end of monitoring, and follows notifications. */
export function useMonitoringEvents() {
  const { database, stores } = useRuntime();
  const navigation = useAppNavigation();

  useEffect(() => {
    const openIncidents = () =>
      navigation.popTo('Tabs', { screen: 'Incidents', params: { opening: {} } });
    const openMeter = () => navigation.popTo('Tabs', { screen: 'Meter' });
    const isOnMeter = () =>
      navigation.isFocused() &&
      (getFocusedRouteNameFromRoute(navigation.getState().routes[0]) ?? 'Meter') === 'Meter';

    function follow() {
      const { inFront, alert, tapped, savedSessionId, stoppedBy } = stores.shell.getState();
      if (!inFront || !(alert || tapped || savedSessionId || stoppedBy)) {
        return;
      }
      stores.shell.setState({ alert: null, tapped: null, savedSessionId: null, stoppedBy: null });
      if (alert) {
        showToast('alert', alert.title, alert.body, openIncidents);
      }
      // On the Meter, the toast would only cover the notice that says the same.
      if (stoppedBy && !isOnMeter()) {
        const { pause } = stores.monitoring.getState();
        const { title, body } = pause ? pauseMessage(pause) : NOTICES[stoppedBy];
        showToast('alert', title, body, openMeter);
      }
      const night = savedSessionId ? nightInReview(database, savedSessionId) : [];
      if (night.length > 0) {
        showToast('done', 'Session saved', describeSaved(night));
        // The last session of several would pass for the whole night.
        if (night.length > 1) {
          openMeter();
        } else {
          navigation.navigate('Session', { id: night[0].id });
        }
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
