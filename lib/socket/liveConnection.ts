import { io, type Socket } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { ClockAdapter } from '@/lib/adapters/clock';
import type { ApiClient } from '@/lib/api/apiClient';
import type { Schemas } from '@/lib/api/types';
import { getRetryDelayMs } from '@/lib/sync/backoff';

const CHANGE_EVENTS = ['conversation.update', 'message.read', 'notification.new', 'sync.hint'];

interface LiveConnectionOptions {
  apiUrl: string;
  apiClient: ApiClient;
  clock: ClockAdapter;
  onMessage(message: Schemas['Message']): void;
  /** The server may hold something new: it sent a hint, or hints may have been missed. */
  onChange(): void;
}

export interface LiveConnection {
  /** Connects now with the backoff reset, unless a socket is open or opening. */
  connect(): void;
  /** Closes the socket, and tries again after the backoff. */
  drop(): void;
  close(): void;
}

/** Keeps one socket open. Socket.IO's own reconnection cannot fetch a new token for the URL. */
export function createLiveConnection(options: LiveConnectionOptions): LiveConnection {
  const { apiUrl, apiClient, clock, onChange } = options;
  let socket: Socket | null = null;
  let isFetchingToken = false;
  let isClosed = false;
  let failureCount = 0;
  let cancelRetry = (): void => undefined;

  async function openSocket(): Promise<void> {
    if (socket || isFetchingToken || isClosed) return;
    cancelRetry();
    isFetchingToken = true;
    const response = await apiClient.request('post', '/socket-tokens', {}).catch(() => undefined);
    isFetchingToken = false;
    if (isClosed) return;
    if (!response?.token) return scheduleReconnect();

    socket = io(apiUrl, {
      path: '/ws',
      query: { token: response.token },
      transports: ['websocket'],
      timeout: REQUEST_TIMEOUT_MS,
      reconnection: false,
      forceNew: true,
    });
    socket.on('connect', () => {
      failureCount = 0;
      onChange();
    });
    socket.on('connect_error', scheduleReconnect);
    socket.on('disconnect', (reason) => {
      scheduleReconnect();
      // The server closes the socket of a revoked sign-in; the next request learns of that.
      if (reason === 'io server disconnect') onChange();
    });
    socket.on('message.new', options.onMessage);
    for (const event of CHANGE_EVENTS) socket.on(event, () => onChange());
  }

  function closeSocket(): void {
    cancelRetry();
    socket?.removeAllListeners().disconnect();
    socket = null;
  }

  function scheduleReconnect(): void {
    closeSocket();
    failureCount += 1;
    cancelRetry = clock.setTimer(() => void openSocket(), getRetryDelayMs(failureCount));
  }

  return {
    connect() {
      failureCount = 0;
      void openSocket();
    },
    drop() {
      if (socket) scheduleReconnect();
    },
    close() {
      isClosed = true;
      closeSocket();
    },
  };
}
