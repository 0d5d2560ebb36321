import type { FileSharer, SharedFile } from '../../app/services/sharing/FileSharer';
import { toSafeFileName } from '../../app/services/sharing/safeFileName';
import type { DevControl } from '../devControl';

/** Downloads the file in place of a share sheet. */
export class BrowserFileSharer implements FileSharer {
  private isFailing = false;

  readonly controls: DevControl[] = [
    {
      name: 'sharing',
      options: ['working', 'failing'],
      apply: (option) => (this.isFailing = option === 'failing'),
    },
  ];

  async shareFile({ uri, fileName }: SharedFile) {
    if (this.isFailing) throw new Error(`Sharing "${fileName}" is set to fail.`);
    Object.assign(document.createElement('a'), {
      href: uri,
      download: toSafeFileName(fileName),
    }).click();
  }
}
