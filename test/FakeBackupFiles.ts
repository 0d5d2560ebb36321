import type { BackupFiles, PickResult } from '../app/services/backupFiles/BackupFiles';

export class FakeBackupFiles implements BackupFiles {
  /** The text of each written file, by URI. */
  readonly files = new Map<string, string>();
  /** The text of the file that the user picks; `null` cancels the picker. */
  pickedText: string | null = null;
  rejectsReads = false;

  async writeTemporaryFile(text: string) {
    const uri = `file:///cache/export-${this.files.size}.json`;
    this.files.set(uri, text);
    return uri;
  }

  async pickFile(maximumBytes: number): Promise<PickResult> {
    if (this.pickedText === null) return { status: 'cancelled' };
    if (this.rejectsReads) throw new Error('Reading the picked file is rejected.');
    const bytes = new TextEncoder().encode(this.pickedText);
    return bytes.length > maximumBytes ? { status: 'tooLarge' } : { status: 'picked', bytes };
  }
}
