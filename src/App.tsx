import { type ComponentType, type PropsWithChildren, useEffect, useState } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Page } from './components/layout';
import { Toasts } from './components/ui';
import { DateWheelContext, RuntimeContext, useStore } from './hooks';
import { AppNavigation } from './navigation/AppNavigation';
import type { Runtime } from './runtime';
import { LaunchFailure } from './screens/storage/LaunchFailure';
import { SchemeContext } from './theme';
import type { ColorScheme, DateWheelProps } from './types';

function Themed({ chosen, children }: PropsWithChildren<{ chosen?: ColorScheme | null }>) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen ?? system;
  // The keyboard and the system's pickers follow this.
  useEffect(() => Appearance.setColorScheme(chosen ?? 'unspecified'), [chosen]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </SchemeContext>
  );
}

const Launched = () => (
  <Themed chosen={useStore('settings', settings => settings.colorScheme)}>
    <AppNavigation />
    <Toasts />
  </Themed>
);

interface Props {
  launch: Promise<Runtime>;
  DateWheel: ComponentType<DateWheelProps>;
}

export function App({ launch, DateWheel }: Props) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    launch.then(setRuntime, setError);
  }, [launch]);

  return (
    <SafeAreaProvider>
      <RuntimeContext value={runtime}>
        <DateWheelContext value={DateWheel}>
          {runtime ? (
            <Launched />
          ) : (
            <Themed>{error ? <LaunchFailure error={error} /> : <Page />}</Themed>
          )}
        </DateWheelContext>
      </RuntimeContext>
    </SafeAreaProvider>
  );
}
