import { createDeferredScreens } from '../createDeferredComponent';

import { MainTabs } from './tabs/MainTabs';

export const MAIN_SCREENS = [
  { name: 'Tabs' as const, component: MainTabs },
  ...createDeferredScreens([
    'Questionnaire',
    'Map',
    'MapHistory',
    'Chest',
    'Downloads',
    'PracticeHistory',
    'JournalEditor',
    'JournalPatterns',
    'Beliefs',
    'BeliefWorksheet',
    'SafetyPlan',
    'Sync',
    'Compass',
    'Talk',
    'Courses',
    'Course',
    'Lesson',
    'Paywall',
    'Genogram',
    'Settings',
    'Account'
  ])
];
