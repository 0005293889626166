import { AccountScreen } from '@/components/account/AccountScreen';
import { RegisterScreen } from '@/components/auth/RegisterScreen';
import { ResetPasswordScreen } from '@/components/auth/ResetPasswordScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { BeliefsScreen } from '@/components/beliefs/BeliefsScreen';
import { BeliefWorksheetScreen } from '@/components/beliefs/BeliefWorksheetScreen';
import { ChestScreen } from '@/components/chest/ChestScreen';
import { CompassScreen } from '@/components/compass/CompassScreen';
import { JoinScreen } from '@/components/compass/JoinScreen';
import { CourseScreen } from '@/components/courses/CourseScreen';
import { CoursesScreen } from '@/components/courses/CoursesScreen';
import { LessonScreen } from '@/components/courses/LessonScreen';
import { DownloadsScreen } from '@/components/downloads/DownloadsScreen';
import { FirstAidNeedScreen } from '@/components/first-aid/FirstAidNeedScreen';
import { FirstAidScreen } from '@/components/first-aid/FirstAidScreen';
import { GenogramScreen } from '@/components/genogram/GenogramScreen';
import { HelpScreen } from '@/components/help/HelpScreen';
import { SafetyPlanScreen } from '@/components/help/SafetyPlanScreen';
import { JournalEditorScreen } from '@/components/journal/JournalEditorScreen';
import { JournalPatternsScreen } from '@/components/journal/JournalPatternsScreen';
import { JournalScreen } from '@/components/journal/JournalScreen';
import { LibraryScreen } from '@/components/library/LibraryScreen';
import { PracticeHistoryScreen } from '@/components/library/PracticeHistoryScreen';
import { MapHistoryScreen } from '@/components/map/MapHistoryScreen';
import { MapScreen } from '@/components/map/MapScreen';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { PlaybackHost } from '@/components/player/PlaybackHost';
import { PlayerScreen } from '@/components/player/PlayerScreen';
import { PaywallScreen } from '@/components/premium/PaywallScreen';
import { QuestionnaireScreen } from '@/components/questionnaire/QuestionnaireScreen';
import { AboutScreen } from '@/components/settings/AboutScreen';
import { PrivacyScreen } from '@/components/settings/PrivacyScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { SyncScreen } from '@/components/sync/SyncScreen';
import { TalkScreen } from '@/components/talk/TalkScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import { IntroductionScreen } from '@/components/welcome/IntroductionScreen';

/**
 * Everything that Welcome and Home do not need. It is one chunk, because Expo puts whatever two chunks share into the
 * first download. Each entry is a function, so inline requires evaluate a component's module only when it is rendered.
 */
export const componentGetters = {
  About: () => AboutScreen,
  Account: () => AccountScreen,
  BeliefWorksheet: () => BeliefWorksheetScreen,
  Beliefs: () => BeliefsScreen,
  Chest: () => ChestScreen,
  Compass: () => CompassScreen,
  Course: () => CourseScreen,
  Courses: () => CoursesScreen,
  Downloads: () => DownloadsScreen,
  FirstAid: () => FirstAidScreen,
  FirstAidNeed: () => FirstAidNeedScreen,
  Genogram: () => GenogramScreen,
  Help: () => HelpScreen,
  Introduction: () => IntroductionScreen,
  Join: () => JoinScreen,
  Journal: () => JournalScreen,
  JournalEditor: () => JournalEditorScreen,
  JournalPatterns: () => JournalPatternsScreen,
  Lesson: () => LessonScreen,
  Library: () => LibraryScreen,
  Map: () => MapScreen,
  MapHistory: () => MapHistoryScreen,
  MiniPlayer: () => MiniPlayer,
  Paywall: () => PaywallScreen,
  PlaybackHost: () => PlaybackHost,
  Player: () => PlayerScreen,
  PracticeHistory: () => PracticeHistoryScreen,
  Privacy: () => PrivacyScreen,
  Questionnaire: () => QuestionnaireScreen,
  Register: () => RegisterScreen,
  ResetPassword: () => ResetPasswordScreen,
  SafetyPlan: () => SafetyPlanScreen,
  Settings: () => SettingsScreen,
  SignIn: () => SignInScreen,
  Sync: () => SyncScreen,
  Talk: () => TalkScreen,
  ToastHost: () => ToastHost
};
