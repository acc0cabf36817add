import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncStateBadge } from '@/components/sync/SyncStateBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useDecryptedFile } from '@/hooks/useDecryptedFile';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUpload, useUploadProgress } from '@/hooks/useUploads';
import { getUploadSyncState, type MediaItem } from '@/lib/media/upload';

interface MediaThumbnailProps {
  media: Pick<MediaItem, 'id' | 'kind'> & Partial<Pick<MediaItem, 'fileName' | 'caption'>>;
  /** The width. Without it the thumbnail fills its parent. */
  size?: number;
  aspectRatio?: number;
  /** False where the status is shown beside the thumbnail. */
  hasStatus?: boolean;
}

/** A photo or PDF, wherever it is on its way to the server. A tap opens it. */
export function MediaThumbnail({
  media,
  size,
  aspectRatio = 1,
  hasStatus = true,
}: MediaThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const colors = useColors();
  const syncState = getUploadSyncState(useUpload(media.id));
  const fraction = useUploadProgress(media.id) ?? 0;
  const kind = t(`media.kinds.${media.kind}`);
  const name = media.caption || (media.kind === 'document' && media.fileName);
  const label = name ? t('media.itemLabel', { kind, name }) : kind;
  const isStatusShown = hasStatus && syncState !== 'synced';

  return (
    <View style={{ width: size ?? '100%', aspectRatio }}>
      <Pressable
        role="button"
        aria-label={isStatusShown ? `${label}, ${t(`sync.${syncState}`)}` : label}
        onPress={() =>
          navigation.navigate('MediaViewer', { mediaId: media.id, caption: media.caption })
        }
        style={[styles.tile, { backgroundColor: colors.inset, borderColor: colors.border }]}
      >
        {media.kind === 'photo' ? (
          <PhotoPreview mediaId={media.id} />
        ) : (
          <Placeholder icon="file-text" label={media.fileName ?? kind} />
        )}
      </Pressable>
      {isStatusShown && (
        <View
          style={[styles.status, fraction > 0 && styles.progress, { backgroundColor: colors.card }]}
        >
          {fraction === 0 ? (
            <SyncStateBadge state={syncState} />
          ) : (
            <ProgressBar label={t('media.uploads.sending')} fraction={fraction} />
          )}
        </View>
      )}
    </View>
  );
}

function PhotoPreview({ mediaId }: { mediaId: string }): ReactElement | null {
  const { t } = useTranslation();
  const file = useDecryptedFile({ type: 'thumbnail', id: mediaId });
  if (file.status === 'loading') return null;
  if (file.status === 'error') return <Placeholder icon="image" label={t('media.notDownloaded')} />;
  return (
    // expo-image's disk cache would keep an unencrypted copy.
    <Image
      source={file.uri}
      cachePolicy="none"
      contentFit="cover"
      accessibilityLabel=""
      style={styles.image}
    />
  );
}

function Placeholder({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Column gap="xs" style={styles.placeholder}>
      <Icon name={icon} size={26} />
      <Text variant="tab" isCentered numberOfLines={2}>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: RADII.input, borderWidth: 1, overflow: 'hidden' },
  image: { flex: 1 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  status: {
    position: 'absolute',
    left: SPACING.xs + 2,
    bottom: SPACING.xs + 2,
    borderRadius: RADII.badge,
    pointerEvents: 'none',
  },
  progress: { right: SPACING.xs + 2, padding: SPACING.xs },
});
