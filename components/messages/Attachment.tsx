import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatFileSize } from '@/lib/media/fileTypes';
import type { MediaItem } from '@/lib/media/upload';

const PHOTO_WIDTH = 220;

interface AttachmentProps {
  media: Pick<MediaItem, 'id' | 'kind' | 'fileName' | 'sizeBytes'>;
}

export function Attachment({ media }: AttachmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const colors = useColors();
  if (media.kind === 'photo') {
    // The key keeps a recycled row from showing the previous row's photo.
    return <MediaThumbnail key={media.id} media={media} size={PHOTO_WIDTH} aspectRatio={4 / 3} />;
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('MediaViewer', { mediaId: media.id })}
      style={[styles.document, { backgroundColor: colors.inset }]}
    >
      <View style={[styles.tile, { backgroundColor: colors.card }]}>
        <Icon name="file-text" />
      </View>
      <Column gap="none" style={styles.text}>
        <Text variant="rowTitle">{media.fileName}</Text>
        <Text variant="supporting">
          {t('messages.thread.documentDetail', { size: formatFileSize(media.sizeBytes) })}
        </Text>
      </Column>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: '85%',
    padding: 10,
    paddingRight: SPACING.lg,
    borderRadius: RADII.card,
  },
  tile: { padding: 10, borderRadius: RADII.badge },
  text: { flexShrink: 1 },
});
