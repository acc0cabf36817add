import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';

import { MediaSources, type MediaSourcesProps } from './MediaSources';

interface MediaSourceSheetProps extends Omit<MediaSourcesProps, 'onAdded'> {
  isOpen: boolean;
  onClose(): void;
}

export function MediaSourceSheet({
  isOpen,
  onClose,
  ...props
}: MediaSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(props.photosOnly ? 'media.addPhoto' : 'media.addPhotoOrFile')}
    >
      <MediaSources {...props} onAdded={onClose} />
    </Sheet>
  );
}
