import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { Conversation } from '@/lib/messages/types';

interface BubbleProps {
  conversation: Conversation;
  body: string;
  isOwn: boolean;
}

/** The user's own messages are blue wherever a client can read them. */
export function Bubble({ conversation, body, isOwn }: BubbleProps): ReactElement | null {
  const colors = useColors();
  if (!body) return null;
  const ownColor = conversation.kind === 'client' ? colors.info : colors.action;
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        { backgroundColor: isOwn ? ownColor : colors.inset },
      ]}
    >
      <Text selectable color={isOwn ? 'onAction' : 'text'}>
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  own: { borderBottomRightRadius: SPACING.xs },
  other: { borderBottomLeftRadius: SPACING.xs },
});
