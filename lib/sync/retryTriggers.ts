import type { Adapters } from '@/lib/adapters';
import type { Unsubscribe } from '@/lib/adapters/clock';

/** Calls `onRetry` whenever the phone connects or the app returns to the foreground. */
export function watchRetryTriggers(
  { network, appState }: Pick<Adapters, 'network' | 'appState'>,
  onRetry: () => void,
  onDisconnect?: () => void,
): Unsubscribe {
  const subscriptions = [
    network.subscribe((isConnected) => (isConnected ? onRetry() : onDisconnect?.())),
    appState.subscribe((state) => {
      if (state === 'active') onRetry();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
