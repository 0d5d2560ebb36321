export const yearPlan = {} as const;
