export interface Reminder {
  title: string;
  body: string;
  /** By the phone's own clock. */
  deviceTime: number;
  /** The shift that a tap opens. */
  shiftId: string;
}

/** Local notifications that the phone shows even while the app is closed. */
export interface ReminderAdapter {
  /** Shows no dialog. `PushService.register` asks for the same permission, once the app is open. */
  hasPermission(): Promise<boolean>;
  /** `channelName` is what Android's settings call these notifications. */
  schedule(reminders: readonly Reminder[], channelName: string): Promise<void>;
  cancelAll(): Promise<void>;
}
