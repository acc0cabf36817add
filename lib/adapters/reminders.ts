export type ReminderAdapter = object;
