import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CaseEvent, ContactRole, DateRange, LetterKey, Selection } from '../types';

/** Each new one opens the incidents afresh. */
export interface ListOpening {
  /** Shows only those of these dates that are not named yet. */
  unnamedIn?: DateRange;
}

export type TabRoutes = {
  Meter: undefined;
  Incidents: { opening: ListOpening } | undefined;
  Reports: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Onboarding: undefined;
  Incident: { id: string };
  /** The disturbance that holds this incident. */
  Disturbance: { incidentId: string };
  /** Without an id, it writes a new entry. */
  DiaryEntry: { id: string } | undefined;
  Session: { id: string };
  Review: { sessionId: string };
  ReviewResult: { sessionId: string };
  Case: undefined;
  Contacts: undefined;
  SendEvidence: { selection: Selection; letterExportId?: string };
  /** Without a selection the case chooses the dates, and without a letter the one in hand opens. */
  Letter: { selection?: Selection; letter?: LetterKey };
  /** With `thenLetter`, the profile is on the way to that letter. */
  Profile: { thenLetter: Routes['Letter'] } | undefined;
  Contact: { role: ContactRole };
  /** Without an id, it adds an event. */
  CaseEvent: { id: string } | { kind: CaseEvent['kind']; role: ContactRole } | undefined;
  /** With a size, some work was refused because less than that was free. */
  FreeSpace: { neededBytes: number } | undefined;
  Privacy: undefined;
  QuietHours: undefined;
  Calibration: undefined;
  NightTips: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
