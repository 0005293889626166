import { Screen } from '@/components/ui/Screen';

export const CourseScreen = () => <Screen title="PLACEHOLDER Course">{null}</Screen>;
