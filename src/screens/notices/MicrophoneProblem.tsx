import { attempt, NoticeCard } from '../../components/ui';
import { useRuntime, useStore } from '../../hooks';

/** Says why there is no live level, and offers the way out. */
export function MicrophoneProblem() {
  const { permissions, liveMeter } = useRuntime();
  const isGranted = useStore('shell', shell => shell.granted.microphone);
  const isBusy = useStore('live', live => live.microphoneBusy);

  if (!isGranted) {
    return (
      <NoticeCard
        edge="over"
        title="Microphone access is off"
        body="Earwitness needs the microphone to measure noise. Allow it in your phone’s settings, and the meter starts when you come back."
        actions={[
          {
            label: 'Open settings',
            onPress: () => attempt('Could not open settings', permissions.openSettings),
          },
          { label: 'Ask again', onPress: () => permissions.request('microphone') },
        ]}
      />
    );
  }
  return (
    isBusy && (
      <NoticeCard
        title="The meter cannot listen"
        body="A call or another app is using the microphone."
        actions={[{ label: 'Try again', onPress: liveMeter.retry }]}
      />
    )
  );
}
