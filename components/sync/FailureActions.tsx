import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';

import { DiscardButton } from './DiscardButton';

interface FailureActionsProps {
  message: string;
  onRetry(): Promise<unknown>;
  onOpen?(): void;
  /** Called once the user has confirmed. */
  onDiscard(): Promise<unknown>;
}

/** Why the server refused a record or file, and what the user can do about it. */
export function FailureActions({
  message,
  onRetry,
  onOpen,
  onDiscard,
}: FailureActionsProps): ReactElement {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const showError = (error: unknown): void => feedback.showError(getErrorMessage(error));

  return (
    <>
      <Text variant="label" color="danger">
        {message}
      </Text>
      <Row wrap>
        <Button isCompact label={t('common.tryAgain')} onPress={() => onRetry().catch(showError)} />
        {onOpen && <Button isCompact variant="secondary" label={t('sync.open')} onPress={onOpen} />}
        <DiscardButton onDiscard={onDiscard} />
      </Row>
    </>
  );
}
