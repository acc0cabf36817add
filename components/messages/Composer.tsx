import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { MediaSourceSheet } from '@/components/media/MediaSourceSheet';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { RemoveUploadButton } from '@/components/media/RemoveUploadButton';
import { FieldError } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useComposer } from '@/hooks/useComposer';
import { useIsTextLarge } from '@/hooks/useFontScale';
import { useCurrentPerson } from '@/hooks/useRecords';
import type { Conversation } from '@/lib/messages/types';
import { isStaff } from '@/lib/people/roles';

interface ComposerProps {
  conversation: Conversation;
  onSent(): void;
}

export function Composer({ conversation, onSent }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isAttaching, setIsAttaching] = useState(false);
  const { body, attachment, uploadDraft, errorMessage, setBody, send } = useComposer(
    conversation.id,
    isAttaching,
  );
  const isWritingToClient = isStaff(useCurrentPerson()) && conversation.kind === 'client';
  const label = t(`messages.composer.${isWritingToClient ? 'clientLabel' : 'label'}`);
  const isTextLarge = useIsTextLarge();
  const borderColor = isWritingToClient ? colors.info : colors.outline;

  return (
    <>
      {errorMessage && <FieldError message={errorMessage} />}
      {attachment && (
        <Row gap="md">
          {attachment.kind === 'photo' ? (
            <MediaThumbnail media={attachment} size={SIZES.button} />
          ) : (
            <IconTile name="file-text" />
          )}
          <Text variant="label" numberOfLines={1} style={styles.fileName}>
            {attachment.kind === 'photo'
              ? t('messages.attachmentKinds.photo')
              : attachment.fileName}
          </Text>
          <RemoveUploadButton upload={attachment} position={1} />
        </Row>
      )}
      <Row align="flex-end">
        {!attachment && (
          <IconButton
            icon="paperclip"
            label={t('messages.composer.attach')}
            onPress={() => setIsAttaching(true)}
          />
        )}
        <TextInput
          multiline
          aria-label={label}
          placeholder={isTextLarge ? t('messages.composer.shortLabel') : label}
          placeholderTextColor={colors.secondary}
          value={body}
          onChangeText={setBody}
          style={[styles.input, { color: colors.text, backgroundColor: colors.card, borderColor }]}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('messages.composer.send')}
          onPress={() => void send().then((isSent) => isSent && onSent())}
        />
      </Row>
      <MediaSourceSheet
        draft={uploadDraft}
        maxCount={1}
        isOpen={isAttaching}
        onClose={() => setIsAttaching(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fileName: { flex: 1 },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.target,
    maxHeight: 144,
    paddingHorizontal: SPACING.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: SIZES.target / 2,
  },
});
