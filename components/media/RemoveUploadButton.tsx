import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useUserServices } from '@/hooks/useServices';
import type { Upload } from '@/lib/media/upload';

/** Takes a staged file out of its draft. `position` counts from 1. */
export function RemoveUploadButton({
  upload,
  position,
}: {
  upload: Upload;
  position: number;
}): ReactElement {
  const { t } = useTranslation();
  const { media } = useUserServices();
  const { showError } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const name = `${t(`media.kinds.${upload.kind}`).toLowerCase()} ${position}`;
  return (
    <Button
      variant="link"
      label={t('media.remove')}
      accessibilityLabel={t('media.removeLabel', { name })}
      onPress={() =>
        media.uploads
          .getState()
          .discard([upload.id])
          .catch((error: unknown) => showError(getErrorMessage(error)))
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
