import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormikProvider } from 'formik';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { LeaveGuard } from '@/components/writing/LeaveGuard';
import { WritingScreen } from '@/components/writing/WritingScreen';
import { DEFAULT_TEXT_LIMIT, isSafetyContactStep, SAFETY_PLAN_STEPS } from '@leeward/domain';

import { ContactListField } from './ContactListField';
import { StepHeading } from './StepHeading';
import { type PlanEditorInput, usePlanEditorState } from './usePlanEditorState';

export const PlanEditor = (input: PlanEditorInput) => {
  const { t } = useTranslation(['help', 'common']);
  const { form, hasChanges, errorMessage, deleteDraft } = usePlanEditorState(input);
  const { warningSigns, copingStrategies, saferSurroundings } = form.values;

  return (
    <FormikProvider value={form}>
      <WritingScreen
        title={t('plan.title')}
        texts={[warningSigns, copingStrategies, saferSurroundings]}
        errorMessage={errorMessage}
        footer={<Button label={t('common:actions.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
      >
        <View className="gap-7 pt-2">
          {SAFETY_PLAN_STEPS.map((step) => (
            <View key={step} className="gap-2.5">
              <StepHeading step={step} />
              <Text variant="small">{t(`plan.steps.${step}.prompt`)}</Text>
              {isSafetyContactStep(step) ? (
                <ContactListField step={step} />
              ) : (
                <FormField
                  name={step}
                  label={t(`plan.steps.${step}.title`)}
                  isLabelHidden
                  placeholder={t(`plan.steps.${step}.example`)}
                  multiline
                  maxCodePoints={DEFAULT_TEXT_LIMIT}
                />
              )}
            </View>
          ))}
        </View>
      </WritingScreen>
      <LeaveGuard isActive={hasChanges} onDiscard={() => void deleteDraft()} />
    </FormikProvider>
  );
};
