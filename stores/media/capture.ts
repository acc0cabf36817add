import type { Unsubscribe } from '@/lib/adapters/clock';
import type { PickedFile } from '@/lib/adapters/mediaPicker';
import { reportError } from '@/lib/crashes/reportError';
import { createEmitter } from '@/lib/emitter';
import { PDF } from '@/lib/media/fileTypes';
import { prepareFile, type FileProblem } from '@/lib/media/prepareFile';
import {
  getCaptureDraft,
  isCaptureDraft,
  uploadDraftSchema,
  type UploadDraft,
} from '@/lib/media/upload';
import { StorageError } from '@/lib/storage/encryptedStorage';
import type { CoreServices } from '@/stores/coreServices';

import type { UploadsStore } from './uploads';

/** Holds the draft while a picker is open, because Android can kill the app behind it. */
const OPEN_PICKER_KEY = 'uploads/openPicker';

export type MediaSource = 'camera' | 'library' | 'file';
export type CaptureProblem = FileProblem | 'cameraDenied' | 'pickerFailed' | 'storageFull';

export interface CaptureOptions {
  maxCount: number;
  photosOnly: boolean;
}

export interface CaptureResult {
  stagedCount: number;
  /** Why a file, or all of them, could not be added. */
  problem: CaptureProblem | null;
}

export interface Capture {
  /** Opens a picker, and stages what the user chooses in `draft`. It never rejects. */
  pick(source: MediaSource, draft: UploadDraft, options: CaptureOptions): Promise<CaptureResult>;
  /** A draft that `listener` saves is stored before the picker opens. */
  onPickerOpen(listener: (draft: UploadDraft) => void): Unsubscribe;
  /** Stages the photos of a picker that was open when the app was killed. */
  recoverInterruptedPhotos(): Promise<void>;
}

export function createCapture(
  { adapters, storage, drafts }: CoreServices,
  store: UploadsStore,
): Capture {
  const { mediaPicker, files } = adapters;
  const pickerOpenings = createEmitter<UploadDraft>();

  function openPicker(source: MediaSource, options: CaptureOptions): Promise<PickedFile[]> {
    if (source === 'camera') return mediaPicker.takePhoto();
    if (source === 'library') return mediaPicker.pickPhotos(options.maxCount);
    return mediaPicker.pickFile(options.photosOnly ? ['image/*'] : ['image/*', PDF.mime]);
  }

  async function stageFiles(
    draft: UploadDraft,
    pickedFiles: PickedFile[],
    photosOnly: boolean,
  ): Promise<CaptureResult> {
    const result: CaptureResult = { stagedCount: 0, problem: null };
    for (const pickedFile of pickedFiles) {
      const file = await prepareFile(adapters, pickedFile);
      if (typeof file === 'string') {
        result.problem = file;
      } else if (photosOnly && file.kind !== 'photo') {
        result.problem = 'unsupportedType';
      } else {
        await store.getState().stage(draft, file);
        result.stagedCount += 1;
      }
    }
    return result;
  }

  /** A photo whose draft was not stored is offered in Media Capture instead. */
  function findReachableDraft(draft: UploadDraft): UploadDraft {
    const { clientId } = draft.target;
    const isReachable = isCaptureDraft(draft) || draft.draftId in drafts.getState().drafts;
    return isReachable || !clientId ? draft : getCaptureDraft(clientId);
  }

  return {
    onPickerOpen: pickerOpenings.subscribe,

    async pick(source, draft, options) {
      let pickedFiles: PickedFile[] = [];
      try {
        if (source === 'camera' && !(await mediaPicker.requestCameraPermission())) {
          return { stagedCount: 0, problem: 'cameraDenied' };
        }
        pickerOpenings.emit(draft);
        await storage.write({ [OPEN_PICKER_KEY]: draft });
        pickedFiles = await openPicker(source, options);
        await storage.remove([OPEN_PICKER_KEY]);
        // Older Android pickers ignore the selection limit.
        return await stageFiles(draft, pickedFiles.slice(0, options.maxCount), options.photosOnly);
      } catch (error) {
        if (error instanceof StorageError) return { stagedCount: 0, problem: 'storageFull' };
        reportError(adapters.crashReporter, error);
        return { stagedCount: 0, problem: 'pickerFailed' };
      } finally {
        // The next launch deletes a plain copy that remains.
        await Promise.allSettled(pickedFiles.map(({ uri }) => files.deleteTemporaryFile(uri)));
      }
    },
    async recoverInterruptedPhotos() {
      const draft = await storage.read(OPEN_PICKER_KEY, uploadDraftSchema);
      if (!draft) return;
      await stageFiles(findReachableDraft(draft), await mediaPicker.getInterruptedPhotos(), true);
      await storage.remove([OPEN_PICKER_KEY]);
    },
  };
}
