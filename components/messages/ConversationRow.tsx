import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge, CountBadge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FONTS, getTint, RADII } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useConversationTitle } from '@/hooks/useConversations';
import { useIsTextLarge } from '@/hooks/useFontScale';
import { useCurrentPerson, useRecordsById } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTimeFormatter, useToday } from '@/hooks/useTime';
import { type ConversationSummary } from '@/lib/messages/conversations';
import { formatPreview } from '@/lib/messages/labels';
import type { Conversation } from '@/lib/messages/types';
import { isStaff } from '@/lib/people/roles';
import { formatPlainDate } from '@/lib/time/plainDate';

export const ConversationRow = memo(function ConversationRow({
  conversation,
  latest,
  unreadCount,
  hasFailedMessage,
}: ConversationSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const person = useCurrentPerson();
  const people = useRecordsById('people');
  const title = useConversationTitle(conversation);
  const time = useShortTime(latest?.sentAt);
  const preview = latest
    ? formatPreview(latest, person.id, people, t)
    : t('messages.list.noMessages');
  const isTextLarge = useIsTextLarge();
  const isUnread = unreadCount > 0;

  const badges: BadgeProps[] = [];
  if (isStaff(person)) {
    badges.push(
      conversation.kind === 'client'
        ? { tone: 'info', icon: 'eye', label: t('messages.list.clientBadge') }
        : { icon: 'lock', label: t('messages.audience.staff') },
    );
  }
  if (hasFailedMessage) {
    badges.push({ tone: 'danger', icon: 'alert-circle', label: t('messages.list.notSent') });
  }

  return (
    <Card onPress={() => navigation.navigate('Thread', { conversationId: conversation.id })}>
      <Row gap="md" align="flex-start">
        {!isTextLarge && <ConversationAvatar conversation={conversation} title={title} />}
        <Column gap="xs" fill>
          <Row spread={isTextLarge} align="baseline">
            <Text
              variant="rowTitle"
              style={[!isTextLarge && styles.fill, isUnread && styles.unread]}
            >
              {title}
            </Text>
            {time ? <Text variant="supporting">{time}</Text> : null}
          </Row>
          <Row align="flex-start">
            <Text
              variant="supporting"
              color={isUnread ? 'text' : 'secondary'}
              numberOfLines={2}
              style={styles.fill}
            >
              {preview}
            </Text>
            {isUnread && (
              <View role="img" aria-label={t('messages.unread', { count: unreadCount })}>
                <CountBadge count={unreadCount} />
              </View>
            )}
          </Row>
          {badges.length > 0 && (
            <Row wrap>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
});

/** Gives "9:30 am" today, and "10 Jan" on any other day. */
function useShortTime(instant: string | undefined): string | undefined {
  const { getDate, formatTime } = useTimeFormatter();
  const today = useToday();
  if (!instant) return undefined;
  const date = getDate(instant);
  return date === today ? formatTime(instant) : formatPlainDate(date, 'd MMM');
}

function ConversationAvatar(props: { conversation: Conversation; title: string }): ReactElement {
  const colors = useColors();
  const { kind } = props.conversation;
  if (kind === 'direct') return <Avatar name={props.title} />;
  const backgroundColor = kind === 'team' ? colors.action : getTint(colors.info);
  return (
    <View style={[styles.avatar, { backgroundColor }]}>
      {kind === 'team' ? <Icon name="users" color="onAction" /> : <Icon name="home" color="info" />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unread: { fontFamily: FONTS.bold },
  fill: { flex: 1 },
});
