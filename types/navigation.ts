import type { FirstAidNeed } from '@leeward/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';

// In a browser every parameter appears in the URL, so none may hold an e-mail address or anything that the user wrote.

export type TabParamList = { Home: undefined; Library: undefined; Journal: undefined };

export type RootStackParamList = {
  Lock: undefined;
  Welcome: undefined;
  Introduction: undefined;
  SignIn: undefined;
  Register: undefined;
  ResetPassword: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Questionnaire: undefined;
  Map: { mapId?: string } | undefined;
  MapHistory: undefined;
  Chest: undefined;
  Downloads: undefined;
  PracticeHistory: undefined;
  JournalEditor: { entryId?: string } | undefined;
  JournalPatterns: undefined;
  Beliefs: undefined;
  BeliefWorksheet: { worksheetId?: string; entryId?: string } | undefined;
  SafetyPlan: undefined;
  Sync: undefined;
  Compass: undefined;
  Talk: undefined;
  Courses: undefined;
  Course: { courseId: string };
  Lesson: { lessonId: string };
  Paywall: { courseId?: string; lessonId?: string } | undefined;
  Genogram: undefined;
  Settings: undefined;
  Account: undefined;

  FirstAid: undefined;
  FirstAidNeed: { need: FirstAidNeed };
  Player: { itemId: string };
  Help: undefined;
  Join: { code?: string } | undefined;
  About: undefined;
  Privacy: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from this namespace.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
