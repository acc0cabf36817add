export interface TemporaryFile {
  uri: string;
  name: string;
  mime: string;
}

/**
 * A `path` is relative to the document directory, whose absolute path changes when iOS updates
 * the app. Temporary files are unencrypted, and the system can delete them at any time.
 */
export interface FileAdapter {
  /** An interrupted write leaves no file at `path`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Deleting something that does not exist succeeds. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;

  /** Returns the new file's URI. */
  writeTemporaryFile(name: string, mime: string, bytes: Uint8Array): Promise<string>;
  readTemporaryFile(uri: string): Promise<Uint8Array>;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Includes the copies that the pickers and the image converter leave behind. */
  deleteAllTemporaryFiles(): Promise<void>;
  appendFormFile(form: FormData, fieldName: string, file: TemporaryFile): Promise<void>;
}
