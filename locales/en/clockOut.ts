export const clockOut = {} as const;
