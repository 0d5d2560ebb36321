export interface SharedFile {
  /** A temporary file that `PdfPrinter`, `ImageCapture` or `BackupFiles` created. */
  uri: string;
  /** The name that the recipient sees, with its extension. It may contain a user's text. */
  fileName: string;
  mimeType: 'application/pdf' | 'image/png' | 'application/json';
}

export interface FileSharer {
  /** Opens the share sheet and takes ownership of the temporary file. Cancellation is not detectable. */
  shareFile(file: SharedFile): Promise<void>;
}
