import { DocumentViewerScreen } from '@/app/media/DocumentViewerScreen';
import { MediaCaptureScreen } from '@/app/media/MediaCaptureScreen';
import { MediaViewerScreen } from '@/app/media/MediaViewerScreen';
import { ClientRecordScreen } from '@/app/worker/ClientRecordScreen';
import type { MediaRoutes } from '@/lib/media/routes';

import type { ScreenMap } from './types';

export const MEDIA_SCREENS: ScreenMap<MediaRoutes> = {
  ClientRecord: ClientRecordScreen,
  MediaCapture: MediaCaptureScreen,
  MediaViewer: MediaViewerScreen,
  DocumentViewer: DocumentViewerScreen,
};
