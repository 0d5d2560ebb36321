import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackupFiles } from './BackupFiles';

export const deviceBackupFiles: BackupFiles = {
  async writeTemporaryFile(text) {
    const file = new File(Paths.cache, 'export.json');
    file.write(text);
    return file.uri;
  },

  async pickFile(maximumBytes) {
    const { assets } = await getDocumentAsync({
      // Mail and messengers change a file's extension and MIME type.
      type: '*/*',
      // The iOS picker already returns a copy. Either way the URI is never the user's own file.
      copyToCacheDirectory: Platform.OS === 'android',
    });
    if (!assets?.[0]) return { status: 'cancelled' };

    const copy = new File(assets[0].uri);
    try {
      if (copy.size > maximumBytes) return { status: 'tooLarge' };
      return { status: 'picked', bytes: await copy.bytes() };
    } finally {
      copy.delete();
    }
  },
};
