import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { FileViewer } from '@/components/media/FileViewer';
import { UploadFailure } from '@/components/media/UploadFailure';
import { ViewerScreen } from '@/components/media/ViewerScreen';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDecryptedFile } from '@/hooks/useDecryptedFile';
import { useUpload } from '@/hooks/useUploads';
import { PDF } from '@/lib/media/fileTypes';

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactElement {
  const { t } = useTranslation();
  const { mediaId, caption } = route.params;
  const file = useDecryptedFile({ type: 'media', id: mediaId });
  const upload = useUpload(mediaId);
  const isPhoto = file.status === 'ready' && file.mime !== PDF.mime;
  const kind = t(isPhoto ? 'media.kinds.photo' : 'media.kinds.document');
  return (
    <ViewerScreen title={kind}>
      <ScrollView style={styles.details}>
        <Column>
          {caption ? <Text>{caption}</Text> : null}
          {upload?.state === 'failed' && (
            <UploadFailure upload={upload} onDiscarded={() => navigation.goBack()} />
          )}
        </Column>
      </ScrollView>
      <FileViewer file={file} label={caption || kind} />
    </ViewerScreen>
  );
}

const styles = StyleSheet.create({
  // A long caption scrolls, so that the file keeps most of the screen.
  details: { flexGrow: 0, maxHeight: '40%' },
});
