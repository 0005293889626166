import { ValidationError } from 'yup';

import { type SafetyContact, type SafetyPlanData, safetyPlanSchema } from '../sync/kinds/safetyPlan';

import { createPhoneUrl } from './phoneNumber';

/** In the order in which the plan is followed. */
export const SAFETY_PLAN_STEPS = [
  'warningSigns',
  'copingStrategies',
  'people',
  'professionals',
  'saferSurroundings'
] as const;

export type SafetyPlanStep = (typeof SAFETY_PLAN_STEPS)[number];
export type SafetyContactStep = 'people' | 'professionals';

export const EMPTY_SAFETY_PLAN: SafetyPlanData = {
  warningSigns: '',
  copingStrategies: '',
  people: [],
  professionals: [],
  saferSurroundings: ''
};

export const isSafetyContactStep = (step: SafetyPlanStep): step is SafetyContactStep =>
  step === 'people' || step === 'professionals';

export const hasContactDetails = ({ name, phone }: SafetyContact): boolean => `${name}${phone}`.trim() !== '';

export const listFilledSafetySteps = (plan: SafetyPlanData): SafetyPlanStep[] =>
  SAFETY_PLAN_STEPS.filter((step) =>
    isSafetyContactStep(step) ? plan[step].some(hasContactDetails) : plan[step].trim() !== ''
  );

export const removeBlankContacts = (plan: SafetyPlanData): SafetyPlanData => ({
  ...plan,
  people: plan.people.filter(hasContactDetails),
  professionals: plan.professionals.filter(hasContactDetails)
});

const listPhoneErrors = (plan: SafetyPlanData): ValidationError[] =>
  SAFETY_PLAN_STEPS.filter(isSafetyContactStep).flatMap((step) =>
    plan[step].flatMap(({ phone }, index) => {
      const isValid = phone.trim() === '' || createPhoneUrl(phone) !== null;
      return isValid ? [] : new ValidationError('invalid_phone', undefined, `${step}[${index}].phone`);
    })
  );

/** The record's schema, and the rule that a contact's number is either empty or can be dialled. */
export const createSafetyPlanFormSchema = () =>
  safetyPlanSchema.test('hasValidPhoneNumbers', (plan) => {
    const errors = listPhoneErrors(plan);
    return errors.length === 0 || new ValidationError(errors);
  });
