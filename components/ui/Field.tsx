import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** The label, hint and error around any input. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {hint ? <Text variant="supporting">{hint}</Text> : null}
      {children}
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="xs" role="alert" aria-live="polite" accessible>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}
