import { Screen } from '@/components/ui/Screen';

export const LessonScreen = () => <Screen title="PLACEHOLDER Lesson">{null}</Screen>;
