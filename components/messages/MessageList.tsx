import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useThread } from '@/hooks/useThread';
import type { ThreadRow } from '@/lib/messages/threadRows';
import type { Conversation } from '@/lib/messages/types';

import { OutgoingMessageRow, StoredMessageRow } from './MessageRows';
import { DayMarker, EarlierMessages, GapMarker, UnreadMarker } from './ThreadMarkers';

const END_THRESHOLD_PX = 120;

export interface MessageListHandle {
  showLatest(): void;
}

interface MessageListProps {
  conversation: Conversation;
  ref: Ref<MessageListHandle>;
}

export function MessageList({ conversation, ref }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const thread = useThread(conversation.id);
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const isAtEnd = useRef(true);
  const showLatest = (): void => list.current?.scrollToEnd({ animated: false });
  useImperativeHandle(ref, () => ({ showLatest }));

  function trackPosition({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distancePx = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isAtEnd.current = distancePx < END_THRESHOLD_PX;
  }

  function renderRow({ item: row }: { item: ThreadRow }): ReactElement {
    switch (row.type) {
      case 'day':
        return <DayMarker instant={row.instant} />;
      case 'unreadMarker':
        return <UnreadMarker />;
      case 'gap':
        return <GapMarker count={row.count} thread={thread} />;
      case 'outgoing':
        return <OutgoingMessageRow conversation={conversation} message={row.message} />;
      case 'message':
        return (
          <StoredMessageRow
            conversation={conversation}
            people={thread.people}
            message={row.message}
            startsGroup={row.startsGroup}
            readers={row.readers}
          />
        );
    }
  }

  return (
    <FlashList
      ref={list}
      data={thread.rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.2,
      }}
      onStartReached={thread.loadOlder}
      onStartReachedThreshold={0.5}
      onScroll={trackPosition}
      // The keyboard and a growing composer shrink the list, which would cover the last message.
      onLayout={() => isAtEnd.current && showLatest()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        thread.historyBoundary ? (
          <>
            <EarlierMessages thread={thread} />
            <DayMarker instant={thread.historyBoundary} />
          </>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="message-circle"
          title={t('messages.thread.emptyTitle')}
          message={t('messages.thread.emptyMessage')}
        />
      }
      ListFooterComponent={
        <Text variant="badge" color="secondary" isCentered style={styles.emergency}>
          {t('messages.thread.emergency')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter },
  emergency: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});
