import { CommonActions, StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { NotificationTarget, PushPermission } from '@/lib/adapters/push';
import { getDestination } from '@/lib/notifications/destinations';
import { listNotifications, type AppNotification } from '@/lib/notifications/notification';

import { useAppState } from './useAppState';
import { useOutboxItems } from './useOutbox';
import { useRecordList } from './useRecords';
import { useRootNavigation } from './useRootNavigation';
import { useUserServices } from './useServices';

export function useNotifications(): AppNotification[] {
  const notifications = useRecordList('notifications');
  const queuedReads = useOutboxItems('notification_read');
  return useMemo(() => listNotifications(notifications, queuedReads), [notifications, queuedReads]);
}

/** Returns a function that marks a notification as read and opens its screen. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const { messages, records } = useUserServices();
  const navigation = useRootNavigation();
  return useCallback(
    (target) => {
      if (target.notificationId) void messages.markNotificationsRead([target.notificationId]);
      const { name, params } = getDestination(target, records.getState().records);
      // `navigate` would reuse a screen of that name, which may show another record.
      navigation.dispatch(
        name === 'Tabs'
          ? CommonActions.navigate(name, params, { pop: true })
          : StackActions.push(name, params),
      );
    },
    [messages, navigation, records],
  );
}

/** Checks again on return from the phone's settings. Null until the first answer. */
export function usePushPermission(): PushPermission | null {
  const { push } = useUserServices().adapters;
  const appState = useAppState();
  const [permission, setPermission] = useState<PushPermission | null>(null);
  useEffect(() => {
    if (appState === 'active') push.getPermission().then(setPermission, () => undefined);
  }, [push, appState]);
  return permission;
}
