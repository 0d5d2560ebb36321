export const calendarEvents = {} as const;
