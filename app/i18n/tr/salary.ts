export const salary = {} as const;
