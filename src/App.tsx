import { Component, type ComponentType, type PropsWithChildren, useEffect } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { Page } from './components/layout';
import { Toasts } from './components/ui';
import { DEFAULT_SETTINGS } from './domain/settings/defaults';
import { DateWheelContext, LauncherContext, RuntimeContext } from './hooks';
import type { Launcher } from './launcher';
import { AppNavigation } from './navigation/AppNavigation';
import { RescueScreen } from './screens/storage/RescueScreen';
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
      <Toasts />
    </SchemeContext>
  );
}

/** Without it, a record that cannot be read while a screen is drawn would leave the app blank. */
class ErrorBoundary extends Component<PropsWithChildren<{ onError(error: Error): void }>> {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}

const NO_SETTINGS = createStore(() => DEFAULT_SETTINGS);

interface Props {
  launcher: Launcher;
  DateWheel: ComponentType<DateWheelProps>;
}

export function App({ launcher, DateWheel }: Props) {
  const { runtime, failure, launches } = useStore(launcher.state);
  const scheme = useStore(
    runtime?.stores.settings ?? NO_SETTINGS,
    ({ colorScheme }) => colorScheme,
  );

  return (
    <SafeAreaProvider>
      <LauncherContext value={launcher}>
        <RuntimeContext value={runtime}>
          <DateWheelContext value={DateWheel}>
            <Themed chosen={scheme}>
              {failure && <RescueScreen failure={failure} runtime={runtime} />}
              {!failure && (
                <ErrorBoundary onError={launcher.fail}>
                  {runtime ? <AppNavigation key={launches} /> : <Page />}
                </ErrorBoundary>
              )}
            </Themed>
          </DateWheelContext>
        </RuntimeContext>
      </LauncherContext>
    </SafeAreaProvider>
  );
}
