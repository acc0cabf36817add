import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { Action } from '@/hooks/useAction';
import { useIsTextLarge } from '@/hooks/useFontScale';

import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps extends ButtonProps {
  action: Action;
}

/** A button that shows the progress of `action`, with its failure above. */
export function SubmitButton({ action, ...props }: SubmitButtonProps): ReactElement {
  const { errorMessage, isRunning, clearError } = action;
  // With large text, a pinned error and the keyboard together leave no room for the field.
  const isErrorCovering = useIsTextLarge() && errorMessage !== null;
  useEffect(() => {
    if (!isErrorCovering) return;
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', clearError);
    return () => subscription.remove();
  }, [isErrorCovering, clearError]);

  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button {...props} isBusy={isRunning} />
    </>
  );
}
