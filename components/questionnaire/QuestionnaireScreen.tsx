import { Screen } from '@/components/ui/Screen';

export const QuestionnaireScreen = () => <Screen title="PLACEHOLDER Questionnaire">{null}</Screen>;
