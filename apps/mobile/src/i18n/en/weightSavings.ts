export const weightSavings = {} as const;
