import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useOutgoingMessage } from '@/hooks/useOutgoingMessage';
import { useUserServices } from '@/hooks/useServices';
import { useSyncProblem } from '@/hooks/useSyncSummary';
import { useTimeFormatter } from '@/hooks/useTime';
import { formatReadStatus, formatSender, formatTimeOnDate } from '@/lib/messages/labels';
import type { OutgoingMessage } from '@/lib/messages/outgoing';
import type { Conversation, Message, ParticipantsById, ReadCursor } from '@/lib/messages/types';

import { Attachment } from './Attachment';
import { Bubble } from './Bubble';

interface StoredMessageRowProps {
  conversation: Conversation;
  people: ParticipantsById;
  message: Message;
  startsGroup: boolean;
  readers: readonly ReadCursor[] | undefined;
}

export const StoredMessageRow = memo(function StoredMessageRow({
  conversation,
  people,
  message,
  startsGroup,
  readers,
}: StoredMessageRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const isOwn = message.senderId === useUserServices().user.id;
  const sender = isOwn ? t('messages.you') : formatSender(people[message.senderId], t);
  const formatTime = (instant: string): string =>
    formatTimeOnDate(instant, formatter.getDate(message.receivedAt), formatter);

  return (
    <Column gap="xs" style={[isOwn ? styles.own : styles.other, startsGroup && styles.groupStart]}>
      {startsGroup && (
        <Text variant="supporting">{`${sender} · ${formatTime(message.sentAt)}`}</Text>
      )}
      <Bubble conversation={conversation} body={message.body} isOwn={isOwn} />
      {message.attachment && <Attachment media={message.attachment} />}
      {readers && (
        <Status
          icon={readers.length > 0 ? 'check-circle' : 'check'}
          label={formatReadStatus(conversation, readers, people, formatTime, t)}
        />
      )}
    </Column>
  );
});

interface OutgoingMessageRowProps {
  conversation: Conversation;
  message: OutgoingMessage;
}

export function OutgoingMessageRow({
  conversation,
  message,
}: OutgoingMessageRowProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useSyncProblem() === 'offline';
  const { upload, state, retry, discard } = useOutgoingMessage(message);
  return (
    <Column gap="xs" style={[styles.own, styles.groupStart]}>
      <Bubble conversation={conversation} body={message.body} isOwn />
      {upload && <Attachment media={upload} />}
      {state === 'synced' && <Status icon="check" label={t('messages.status.sent')} />}
      {state === 'pending' && (
        <Status icon="clock" label={t(`messages.status.${isOffline ? 'waiting' : 'sending'}`)} />
      )}
      {state === 'failed' && (
        <>
          <Status icon="alert-circle" color="danger" label={t('messages.status.failed')} />
          <Row wrap style={styles.actions}>
            <Button isCompact variant="secondary" label={t('common.delete')} onPress={discard} />
            <Button isCompact label={t('common.tryAgain')} onPress={retry} />
          </Row>
        </>
      )}
    </Column>
  );
}

interface StatusProps {
  icon: IconName;
  label: string;
  color?: 'secondary' | 'danger';
}

function Status({ icon, label, color = 'secondary' }: StatusProps): ReactElement {
  return (
    <Row gap="xs" role="status" aria-live="polite" style={styles.status}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  own: { alignItems: 'flex-end', paddingTop: SPACING.xs },
  other: { alignItems: 'flex-start', paddingTop: SPACING.xs },
  groupStart: { paddingTop: SPACING.md },
  status: { maxWidth: '100%' },
  actions: { justifyContent: 'flex-end' },
});
