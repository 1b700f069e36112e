export const calories = {} as const;
