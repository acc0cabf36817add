import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { useUserServices } from '@/hooks/useServices';
import { useStagedUploads } from '@/hooks/useUploads';
import { MAX_ATTACHMENT_COUNT } from '@/lib/media/limits';
import type { UploadDraft } from '@/lib/media/upload';
import type { CaptureProblem, MediaSource } from '@/stores/media/capture';

export interface MediaSourcesProps {
  draft: UploadDraft;
  photosOnly?: boolean;
  /** The most files that `draft` may hold. */
  maxCount?: number;
  /** Called when every chosen file has been staged. */
  onAdded?(): void;
}

/** The camera, library and file options, which stage what the user picks in `draft`. */
export function MediaSources({
  draft,
  photosOnly = false,
  maxCount = MAX_ATTACHMENT_COUNT,
  onAdded,
}: MediaSourcesProps): ReactElement {
  const { t } = useTranslation();
  const { media } = useUserServices();
  const { openSettings } = useDeviceLinks();
  const remainingCount = maxCount - useStagedUploads(draft).length;
  const [problem, setProblem] = useState<CaptureProblem | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isPicking = useRef(false);

  async function pick(source: MediaSource): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    setIsBusy(true);
    setProblem(null);
    const result = await media.pick(source, draft, { photosOnly, maxCount: remainingCount });
    isPicking.current = false;
    setIsBusy(false);
    setProblem(result.problem);
    if (result.stagedCount > 0 && !result.problem) onAdded?.();
  }

  if (remainingCount <= 0) return <Notice message={t('media.limitReached', { count: maxCount })} />;

  const isCameraDenied = problem === 'cameraDenied';
  return (
    <>
      {isBusy && <Notice icon="loader" message={t('media.preparing')} />}
      {problem && (
        <Notice
          tone={isCameraDenied ? 'warning' : 'danger'}
          icon={isCameraDenied ? 'camera-off' : undefined}
          message={t(`media.problems.${problem}`)}
          action={
            isCameraDenied ? { label: t('common.openSettings'), onPress: openSettings } : undefined
          }
        />
      )}
      <ListGroup>
        <ListRow
          icon="camera"
          title={t('media.sources.camera')}
          subtitle={t('media.sources.cameraHint')}
          onPress={() => void pick('camera')}
        />
        <ListRow
          icon="image"
          title={t('media.sources.library')}
          subtitle={t('media.sources.libraryHint')}
          onPress={() => void pick('library')}
        />
        <ListRow
          icon="folder"
          title={t('media.sources.file')}
          subtitle={t(photosOnly ? 'media.sources.imageFileHint' : 'media.sources.fileHint')}
          onPress={() => void pick('file')}
        />
      </ListGroup>
    </>
  );
}
