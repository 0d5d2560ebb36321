export type PickResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'cancelled' | 'tooLarge' };

export interface BackupFiles {
  /** Returns the URI of a temporary file that holds `text`. */
  writeTemporaryFile(text: string): Promise<string>;
  /** Opens the file picker. A file above `maximumBytes` is not read. */
  pickFile(maximumBytes: number): Promise<PickResult>;
}
