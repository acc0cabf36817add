import * as Notifications from 'expo-notifications';

/** Resolves to whether notifications are allowed. */
export type NotificationPermissionRequest = () => Promise<boolean>;

/** Returns a function that shows the system dialog at most once per launch, whoever calls it. */
export function createNotificationPermissionRequest(): NotificationPermissionRequest {
  let dialog: Promise<unknown> | undefined;

  return async () => {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 reports `denied` before the first request, so `status` cannot decide this.
    if (granted || !canAskAgain) return granted;
    await (dialog ??= Notifications.requestPermissionsAsync());
    return (await Notifications.getPermissionsAsync()).granted;
  };
}
