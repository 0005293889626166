import { Screen } from '@/components/ui/Screen';

export const JournalPatternsScreen = () => <Screen title="PLACEHOLDER JournalPatterns">{null}</Screen>;
