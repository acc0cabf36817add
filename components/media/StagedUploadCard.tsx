import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useUserServices } from '@/hooks/useServices';
import { formatFileSize } from '@/lib/media/fileTypes';
import { MAX_CAPTION_LENGTH } from '@/lib/media/limits';
import type { Upload } from '@/lib/media/upload';

import { MediaThumbnail } from './MediaThumbnail';
import { RemoveUploadButton } from './RemoveUploadButton';

/** A picked file with its caption, which is saved as it is typed. */
export function StagedUploadCard({
  upload,
  position,
}: {
  upload: Upload;
  position: number;
}): ReactElement {
  const { t } = useTranslation();
  const { media } = useUserServices();
  const [caption, setCaption] = useState(upload.caption);
  const [error, setError] = useState<string | null>(null);

  function changeCaption(text: string): void {
    setCaption(text);
    media.uploads
      .getState()
      .setCaption(upload.id, text)
      .then(
        () => setError(null),
        () => setError(t('common.errors.storage')),
      );
  }

  return (
    <Card style={styles.card}>
      <MediaThumbnail media={upload} aspectRatio={upload.kind === 'photo' ? 4 / 3 : 3} />
      <TextField
        label={t('media.capture.caption')}
        placeholder={t('media.capture.captionPlaceholder')}
        value={caption}
        onChangeText={changeCaption}
        maxLength={MAX_CAPTION_LENGTH}
        multiline
        minLines={2}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        error={error}
      />
      <Row spread>
        <Text variant="supporting">
          {t(`media.kinds.${upload.kind}`)} · {formatFileSize(upload.sizeBytes)}
        </Text>
        <RemoveUploadButton upload={upload} position={position} />
      </Row>
    </Card>
  );
}

// The Remove link's touch target supplies the bottom padding.
const styles = StyleSheet.create({ card: { paddingBottom: SPACING.xs } });
