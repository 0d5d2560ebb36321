export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Returns the URI of a temporary file that holds `text`. */
  writeTemporaryFile(text: string): Promise<string>;
  /** Returns `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
