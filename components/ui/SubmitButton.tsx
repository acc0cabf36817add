import type { ReactElement } from 'react';

import type { Action } from '@/hooks/useAction';

import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps extends ButtonProps {
  action: Omit<Action, 'run'>;
}

/** A button that shows the progress of `action`, with its failure above. */
export function SubmitButton({ action, ...props }: SubmitButtonProps): ReactElement {
  return (
    <>
      {action.errorMessage && <Notice tone="danger" message={action.errorMessage} />}
      <Button {...props} isBusy={action.isRunning} />
    </>
  );
}
