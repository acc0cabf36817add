import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useServices';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question of `feedback.confirm`. */
export function ConfirmationSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { request, answer } = useStore(useAppServices().confirmation);
  if (!request) return null;
  return (
    <Sheet isOpen title={request.title} onClose={() => answer(false)}>
      {request.body ? <Text>{request.body}</Text> : null}
      <Button
        variant={request.isDestructive ? 'danger' : 'primary'}
        label={request.confirmLabel}
        onPress={() => answer(true)}
      />
      <Button
        variant={request.isDestructive ? 'primary' : 'secondary'}
        label={request.cancelLabel ?? t('common.goBack')}
        onPress={() => answer(false)}
      />
    </Sheet>
  );
}
