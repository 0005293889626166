import type { Plan } from '@/services/billing';

/** Compares the yearly plan with twelve monthly payments. Rounds down, so the saving is never overstated. */
export const getYearlySavingPercent = (plans: Plan[]): number => {
  const monthlyPlan = plans.find(({ period }) => period === 'monthly');
  const yearlyPlan = plans.find(({ period }) => period === 'yearly');
  if (!monthlyPlan || !yearlyPlan) return 0;
  return Math.floor(100 - (100 * yearlyPlan.price) / (12 * monthlyPlan.price));
};
