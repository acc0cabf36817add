import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isStagedIn, type Upload, type UploadDraft } from '@/lib/media/upload';

import { useUserServices } from './useServices';

/** Returns the matching uploads, oldest first. */
export function useUploads(isMatch: (upload: Upload) => boolean): Upload[] {
  return useStore(
    useUserServices().media.uploads,
    useShallow((state) => state.uploads.filter(isMatch)),
  );
}

export function useUnreadableUploadCount(): number {
  return useStore(useUserServices().media.uploads, (state) => state.unreadableCount);
}

export function useStagedUploads(draft: UploadDraft): Upload[] {
  return useUploads((upload) => isStagedIn(upload, draft));
}

/** Undefined for a file that is only on the server. */
export function useUpload(mediaId: string): Upload | undefined {
  return useUploads(({ id }) => id === mediaId)[0];
}

/** Returns the sent fraction while the file is in flight, and otherwise null. */
export function useUploadProgress(mediaId: string): number | null {
  return useStore(useUserServices().media.uploadProgress, ({ uploadId, fraction }) =>
    uploadId === mediaId ? fraction : null,
  );
}
