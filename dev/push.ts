import type {
  NotificationTarget,
  PushNotification,
  PushPermission,
  PushService,
} from '@/lib/adapters/push';
import { createEmitter } from '@/lib/emitter';

const TEST_NOTIFICATION: PushNotification = {
  id: 'test',
  title: 'Test notification',
  body: 'Tap to open your notifications.',
  target: { kind: 'summary', recordId: null },
};

export interface FakePushService extends PushService {
  permission: PushPermission;
  /** The user id of each call to `register`. */
  registrations: string[];
  /** What the notification tray holds, oldest first. */
  getShown(): readonly PushNotification[];
  onShownChange(listener: () => void): () => void;
  /** Delivers a notification as a push vendor would. */
  emitTestNotification(notification?: PushNotification): void;
  tap(notification: PushNotification): void;
}

export function createFakePushService(): FakePushService {
  const arrivals = createEmitter();
  const taps = createEmitter();
  const trayChanges = createEmitter();
  let shown: readonly PushNotification[] = [];
  let unhandledTarget: NotificationTarget | null = null;

  function setShown(notifications: readonly PushNotification[]): void {
    shown = notifications;
    trayChanges.emit();
  }

  const listShownExcept = (id: string) => shown.filter((notification) => notification.id !== id);

  const service: FakePushService = {
    permission: 'granted',
    registrations: [],
    async register(userId) {
      service.registrations.push(userId);
    },
    getPermission: async () => service.permission,
    onReceive: arrivals.subscribe,
    onOpen(listener) {
      function reportTap(): void {
        const target = unhandledTarget;
        unhandledTarget = null;
        if (target) listener(target);
      }
      reportTap();
      return taps.subscribe(reportTap);
    },
    async show(notification) {
      if (service.permission === 'denied') return;
      setShown([...listShownExcept(notification.id), notification]);
    },
    dismiss: async (id) => setShown(listShownExcept(id)),
    dismissAll: async () => setShown([]),
    getShown: () => shown,
    onShownChange: trayChanges.subscribe,
    emitTestNotification(notification = TEST_NOTIFICATION) {
      void service.show(notification);
      arrivals.emit();
    },
    tap(notification) {
      void service.dismiss(notification.id);
      unhandledTarget = notification.target;
      taps.emit();
    },
  };
  return service;
}
