import { Screen } from '@/components/ui/Screen';

export const CoursesScreen = () => <Screen title="PLACEHOLDER Courses">{null}</Screen>;
