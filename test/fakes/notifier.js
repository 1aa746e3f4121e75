export function createFakeNotifier() {
  const notifier = {
    ongoing: null,
    alerts: [],
    notices: [],
    showOngoing: async message => (notifier.ongoing = message),
    clearOngoing: async () => (notifier.ongoing = null),
    showAlert: async (message, withSound) => notifier.alerts.push({ ...message, withSound }),
    showNotice: async message => notifier.notices.push(message),
    clearAll: async () => Object.assign(notifier, { alerts: [], notices: [] }),
  };
  return notifier;
}
