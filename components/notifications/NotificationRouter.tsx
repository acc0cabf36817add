import { useEffect, useRef } from 'react';

import { useOpenNotification } from '@/hooks/useNotifications';
import { useIsLocked, useUserServices } from '@/hooks/useServices';

/** Registers for notifications and opens the screen of a tapped one, both only once unlocked. */
export function NotificationRouter(): null {
  const { adapters, reminders, user } = useUserServices();
  const isLocked = useIsLocked();
  const openNotification = useOpenNotification();
  const hasRegistered = useRef(false);

  useEffect(() => {
    if (isLocked || hasRegistered.current) return;
    hasRegistered.current = true;
    // Reminders wait for the permission that this asks for. The list of notifications works
    // without the system's help.
    adapters.push
      .register(user.id)
      .then(reminders.updateSchedule)
      .catch(() => undefined);
  }, [adapters, reminders, user.id, isLocked]);

  useEffect(
    () => (isLocked ? undefined : adapters.push.onOpen(openNotification)),
    [adapters, isLocked, openNotification],
  );
  return null;
}
