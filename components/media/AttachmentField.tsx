import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
import { useStagedUploads } from '@/hooks/useUploads';
import { MAX_ATTACHMENT_COUNT } from '@/lib/media/limits';

import { MediaGrid } from './MediaGrid';
import type { MediaSourcesProps } from './MediaSources';
import { MediaSourceSheet } from './MediaSourceSheet';
import { MediaThumbnail } from './MediaThumbnail';
import { RemoveUploadButton } from './RemoveUploadButton';

interface AttachmentFieldProps extends Omit<MediaSourcesProps, 'onAdded'>, Partial<FieldProps> {
  /** Also called on mounting with files, because one can be recovered after a restart. */
  onChange?(mediaIds: string[]): void;
}

/** The photos and files of a draft. Submitting the draft's record queues them. */
export function AttachmentField({
  label,
  hint,
  error,
  onChange,
  ...sourceProps
}: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { draft, photosOnly, maxCount = MAX_ATTACHMENT_COUNT } = sourceProps;
  const uploads = useStagedUploads(draft);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useChangeReport(
    uploads.map(({ id }) => id),
    onChange,
  );

  return (
    <Field label={label ?? t('media.attachments')} hint={hint} error={error}>
      {uploads.length > 0 && (
        <MediaGrid
          items={uploads}
          columnCount={3}
          renderItem={(upload, index) => (
            <>
              <MediaThumbnail media={upload} />
              <RemoveUploadButton upload={upload} position={index + 1} />
            </>
          )}
        />
      )}
      {uploads.length < maxCount && (
        <Button
          variant="secondary"
          isCompact
          icon="camera"
          label={t(photosOnly ? 'media.addPhoto' : 'media.addPhotoOrFile')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <MediaSourceSheet
        {...sourceProps}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}

function useChangeReport(mediaIds: string[], onChange: AttachmentFieldProps['onChange']): void {
  const joinedIds = mediaIds.join();
  const reportedIds = useRef('');
  const reportChange = useEffectEvent(() => onChange?.(mediaIds));
  useEffect(() => {
    if (joinedIds === reportedIds.current) return;
    reportedIds.current = joinedIds;
    reportChange();
  }, [joinedIds]);
}
