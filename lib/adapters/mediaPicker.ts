import type { TemporaryFile } from './files';

export interface PickedFile extends TemporaryFile {
  /** Some Android providers do not report it. */
  sizeBytes?: number;
}

/** Each method resolves with no files when the user cancels. */
export interface MediaPickerAdapter {
  /** Shows the system's permission dialog at first use. */
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedFile[]>;
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickFile(mimePatterns: string[]): Promise<PickedFile[]>;
  /** Returns what the camera or library produced after Android killed the app behind it. */
  getInterruptedPhotos(): Promise<PickedFile[]>;
}
