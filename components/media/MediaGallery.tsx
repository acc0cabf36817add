import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { useClientMedia, type MediaFilter } from '@/hooks/useClientMedia';

import { MediaGrid } from './MediaGrid';
import { MediaThumbnail } from './MediaThumbnail';

/** The files of a submitted note or form, oldest first. */
export function MediaGallery(filter: MediaFilter): ReactElement | null {
  const { t } = useTranslation();
  const { items } = useClientMedia(filter);
  if (items.length === 0) return null;
  return (
    <Section title={t('media.attachments')}>
      <MediaGrid
        items={[...items].reverse()}
        columnCount={3}
        renderItem={(item) => <MediaThumbnail media={item} />}
      />
    </Section>
  );
}
