import { z } from 'zod';

import type { Unsubscribe } from './clock';

/** A shown notification can outlive an app update, so its target is validated when tapped. */
export const notificationTargetSchema = z.object({
  kind: z.string(),
  recordId: z.string().nullable(),
  /** The entry in the app's list of notifications, if there is one. */
  notificationId: z.string().optional(),
});

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** The lock screen can show it, so it must name no client. */
export interface PushNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export type PushPermission = 'granted' | 'denied';

/** The phone's notifications. It has no vendor, so it shows what the socket and sync bring. */
export interface PushService {
  /** Asks for permission, if the system still allows that. */
  register(userId: string): Promise<void>;
  getPermission(): Promise<PushPermission>;
  /** Reports a notification that came from outside the app while it is running. */
  onReceive(listener: () => void): Unsubscribe;
  /** Reports taps, starting with one that happened while nothing was listening. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
  show(notification: PushNotification): Promise<void>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
}
