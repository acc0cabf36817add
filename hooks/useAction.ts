import { useCallback, useRef, useState } from 'react';

import { useErrorMessage } from './useErrorMessage';

export interface Action {
  errorMessage: string | null;
  isRunning: boolean;
  /** Resolves to whether `perform` succeeded. A call made during another is ignored. */
  run(perform: () => Promise<unknown>): Promise<boolean>;
  clearError(): void;
}

interface ActionOptions {
  /** Returns true if it showed the error beside a field. */
  showFieldErrors?(error: unknown): boolean;
  getErrorMessage?(error: unknown): string;
}

/** Runs something that the user asked for, and keeps its failure in their words. */
export function useAction(options: ActionOptions = {}): Action {
  const getDefaultMessage = useErrorMessage();
  const { showFieldErrors, getErrorMessage = getDefaultMessage } = options;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  // The keyboard's submit key and the button can both fire before the state has rendered.
  const isStarted = useRef(false);

  const clearError = useCallback(() => setErrorMessage(null), []);

  async function run(perform: () => Promise<unknown>): Promise<boolean> {
    if (isStarted.current) return false;
    isStarted.current = true;
    setIsRunning(true);
    clearError();
    try {
      await perform();
      return true;
    } catch (error) {
      if (!showFieldErrors?.(error)) setErrorMessage(getErrorMessage(error));
      return false;
    } finally {
      isStarted.current = false;
      setIsRunning(false);
    }
  }

  return { errorMessage, isRunning, run, clearError };
}
