import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatPhoneNumber } from '@/lib/people/phoneNumbers';
import type { EmergencyContact } from '@/lib/portal/emergencyContacts';

import { CardTitle } from './CardTitle';

interface EmergencyContactCardProps {
  contact: EmergencyContact;
  index: number;
  isEditable: boolean;
  onEdit(): void;
  onPromote(): Promise<unknown>;
}

export function EmergencyContactCard({
  contact: { name, relationship, phone },
  index,
  isEditable,
  onEdit,
  onPromote,
}: EmergencyContactCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="none">
        <Row spread>
          <CardTitle>{name}</CardTitle>
          {index === 0 ? (
            <Badge tone="success" icon="phone" label={t('portal.contacts.callFirst')} />
          ) : (
            <Badge label={t('portal.contacts.position', { position: index + 1 })} />
          )}
        </Row>
        <Text variant="supporting">{relationship}</Text>
        <Text selectable>{formatPhoneNumber(phone)}</Text>
      </Column>
      {isEditable && (
        <Row wrap>
          <Button
            isCompact
            variant="secondary"
            icon="edit-2"
            label={t('common.edit')}
            accessibilityLabel={t('portal.contacts.editLabel', { name })}
            onPress={onEdit}
            style={styles.button}
          />
          {index > 0 && (
            <Button
              isCompact
              variant="secondary"
              icon="arrow-up"
              label={t('portal.contacts.moveUp')}
              accessibilityLabel={t('portal.contacts.moveUpLabel', { name })}
              onPress={onPromote}
              style={styles.button}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
