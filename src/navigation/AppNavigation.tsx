import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TapShield } from '../components/ui';
import { useAppPresence, useStore } from '../hooks';
import { CalibrationScreen } from '../screens/calibration/CalibrationScreen';
import { CaseEventScreen } from '../screens/case/CaseEventScreen';
import { CaseScreen } from '../screens/case/CaseScreen';
import { ContactScreen } from '../screens/contacts/ContactScreen';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { DiaryEntryScreen } from '../screens/diary/DiaryEntryScreen';
import { QuietHoursScreen } from '../screens/hours/QuietHoursScreen';
import { DisturbanceScreen } from '../screens/incidents/DisturbanceScreen';
import { IncidentScreen } from '../screens/incidents/IncidentScreen';
import { LetterScreen } from '../screens/letter/LetterScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReviewResultScreen } from '../screens/review/ReviewResultScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import type { Routes } from '../screens/routes';
import { SendEvidenceScreen } from '../screens/sending/SendEvidenceScreen';
import { SessionScreen } from '../screens/sessions/SessionScreen';
import { NightTipsScreen } from '../screens/settings/NightTipsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { FreeSpaceScreen } from '../screens/storage/FreeSpaceScreen';
import { usePalette } from '../theme';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
  // iOS 26 would take a drag on a graph or a slider for Back.
  fullScreenGestureEnabled: false,
} as const;

export function AppNavigation() {
  const isOnboarded = useStore(
    'settings',
    settings => settings.disclaimerAccepted && !settings.permissionsPending,
  );
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: usePalette().page },
  };
  useAppPresence();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Incident" component={IncidentScreen} />
            <Stack.Screen name="Session" component={SessionScreen} />
            <Stack.Screen name="Letter" component={LetterScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="QuietHours" component={QuietHoursScreen} />
            <Stack.Screen name="Calibration" component={CalibrationScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="SendEvidence" component={SendEvidenceScreen} />
            <Stack.Screen name="Disturbance" component={DisturbanceScreen} />
            <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
            <Stack.Screen name="Case" component={CaseScreen} />
            <Stack.Screen name="CaseEvent" component={CaseEventScreen} />
            <Stack.Screen name="Contacts" component={ContactsScreen} />
            <Stack.Screen name="Contact" component={ContactScreen} />
            <Stack.Screen name="FreeSpace" component={FreeSpaceScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="ReviewResult" component={ReviewResultScreen} />
            <Stack.Screen name="NightTips" component={NightTipsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      <TapShield />
    </NavigationContainer>
  );
}
