import { useSyncExternalStore, type ReactElement } from 'react';

import type { FakePushService } from '../push';

/** Lists what the fake phone's notification tray holds; a click is a tap on one. */
export function NotificationTray({ push }: { push: FakePushService }): ReactElement {
  const notifications = useSyncExternalStore(push.onShownChange, push.getShown);
  return (
    <fieldset style={{ display: 'grid', gap: 6, maxWidth: 240 }}>
      <legend>Notification tray</legend>
      {notifications.map((notification) => (
        <button key={notification.id} onClick={() => push.tap(notification)}>
          <b>{notification.title}</b> {notification.body}
        </button>
      ))}
      <button onClick={() => push.emitTestNotification()}>Emit a test notification</button>
    </fieldset>
  );
}
