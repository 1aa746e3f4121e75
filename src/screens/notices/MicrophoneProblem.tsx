import { useState } from 'react';
import { attempt, NoticeCard } from '../../components/ui';
import { useIsMonitoring, useRuntime, useStore } from '../../hooks';
import { isBlocked } from '../../store/live';

function AccessRefused() {
  const { permissions } = useRuntime();
  const [wasAskedAgain, setWasAskedAgain] = useState(false);
  const openSettings = {
    label: 'Open settings',
    onPress: () => attempt('Could not open settings', permissions.openSettings),
  };
  const askAgain = {
    label: 'Ask again',
    onPress: async () => setWasAskedAgain(!(await permissions.request('microphone'))),
  };

  // A system that no longer asks answers just as one that was told no.
  const reason = wasAskedAgain
    ? 'The microphone is still refused, and your phone may no longer ask.'
    : 'Earwitness needs the microphone to measure noise.';
  return (
    <NoticeCard
      edge="over"
      title="Microphone access is off"
      body={`${reason} Allow it in your phone’s settings. The diary works without it.`}
      actions={wasAskedAgain ? [openSettings] : [openSettings, askAgain]}
    />
  );
}

/** Says why there is no live level, and offers the way out. */
export function MicrophoneProblem() {
  const isGranted = useStore('shell', shell => shell.granted.microphone);
  const isBusy = useStore('live', live => live.microphoneBusy);
  const isSilent = useStore('live', isBlocked);
  // A session raises a notice of its own.
  const isMonitoring = useIsMonitoring();

  if (!isGranted) {
    return <AccessRefused />;
  }
  if (isBusy) {
    return (
      <NoticeCard
        title="The meter cannot listen"
        body="A call or another app may be using the microphone. The meter starts again once it is free."
      />
    );
  }
  return (
    isSilent &&
    !isMonitoring && (
      <NoticeCard
        title="The microphone gives no sound"
        body="Check that no other app or privacy switch holds it."
      />
    )
  );
}
