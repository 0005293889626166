import { createURL } from 'expo-linking';
import type { RootStackParamList } from '@/types/navigation';
import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';

const SCREEN_PATHS: Required<Omit<PathConfigMap<RootStackParamList>, 'Lock'>> = {
  Welcome: 'welcome',
  Introduction: 'introduction',
  SignIn: 'sign-in',
  Register: 'register',
  ResetPassword: 'reset-password',
  Tabs: { screens: { Home: { path: '', alias: ['today'] }, Library: 'library', Journal: 'journal' } },
  Questionnaire: 'questionnaire',
  Map: 'map/:mapId?',
  MapHistory: 'maps',
  Chest: 'chest',
  Downloads: 'downloads',
  PracticeHistory: 'history',
  JournalEditor: 'journal/entry/:entryId?',
  JournalPatterns: 'journal/patterns',
  Beliefs: 'beliefs',
  BeliefWorksheet: 'beliefs/worksheet/:worksheetId?',
  SafetyPlan: 'safety-plan',
  Sync: 'sync',
  Compass: 'compass',
  Talk: 'talk',
  Courses: 'courses',
  Course: 'courses/:courseId',
  Lesson: 'lessons/:lessonId',
  Paywall: 'premium',
  Genogram: 'genogram',
  Settings: 'settings',
  Account: 'account',
  FirstAid: 'first-aid',
  FirstAidNeed: 'first-aid/:need',
  Player: 'player/:itemId',
  Help: 'help',
  Join: 'join/:code?',
  About: 'about',
  Privacy: 'privacy'
};

export const createLinkingOptions = (isSignedIn: boolean): LinkingOptions<RootStackParamList> => ({
  prefixes: [createURL('/'), 'leeward://'],
  // The initial route goes below a linked screen, so Back has a destination.
  config: { initialRouteName: isSignedIn ? 'Tabs' : 'Welcome', screens: SCREEN_PATHS }
});
