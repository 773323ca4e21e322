const MONTH_COUNT_BY_PLAN = { yearly: 12, quarterly: 3, monthly: 1 };

/**
 * Orders `plans` from longest to shortest, and adds each one's `savingFraction` against paying
 * monthly. It is rounded down to a whole percent, so that it is never overstated.
 */
export function rankPlans(plans) {
  const monthlyPlan = plans.find(({ id }) => id === 'monthly');
  const getSavingFraction = ({ id, price }) =>
    monthlyPlan
      ? Math.floor(100 * (1 - price / (monthlyPlan.price * MONTH_COUNT_BY_PLAN[id]))) / 100
      : 0;
  return plans
    .map((plan) => ({ ...plan, savingFraction: getSavingFraction(plan) }))
    .sort((left, right) => MONTH_COUNT_BY_PLAN[right.id] - MONTH_COUNT_BY_PLAN[left.id]);
}
