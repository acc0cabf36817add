import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { FileViewer } from '@/components/media/FileViewer';
import { UploadCard } from '@/components/media/UploadCard';
import { ViewerScreen } from '@/components/media/ViewerScreen';
import { Text } from '@/components/ui/Text';
import { useDecryptedFile } from '@/hooks/useDecryptedFile';
import { useUpload } from '@/hooks/useUploads';
import { PDF } from '@/lib/media/fileTypes';

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactElement {
  const { t } = useTranslation();
  const { mediaId, caption } = route.params;
  const file = useDecryptedFile({ type: 'media', id: mediaId });
  const upload = useUpload(mediaId);
  const isPhoto = file.status === 'ready' && file.mime !== PDF.mime;
  const kind = t(isPhoto ? 'media.kinds.photo' : 'media.kinds.document');
  return (
    <ViewerScreen title={kind}>
      {upload?.state === 'failed' ? (
        <UploadCard upload={upload} />
      ) : (
        Boolean(caption) && <Text>{caption}</Text>
      )}
      <FileViewer file={file} label={caption || kind} />
    </ViewerScreen>
  );
}
