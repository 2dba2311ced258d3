import { MINUTE_MS } from '@turnlark/rules/time';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { checkSize } from './checkSize';
import type { Files } from './types';

/** Android's sheet closes before the chosen app has read the file. */
const KEPT_MS = Platform.OS === 'android' ? 5 * MINUTE_MS : 0;

function discard(copy: File | Directory): void {
  if (copy.exists) copy.delete();
}

/** These files list guests, so no copy stays on the phone. */
export function createFiles(): Files {
  const outbox = new Directory(Paths.cache, 'shared');
  discard(outbox);

  return {
    pick: async ({ types, maxBytes }) => {
      const { assets } = await getDocumentAsync({
        type: types.filter((type) => type.includes('/')),
      });
      if (!assets?.[0]) return null;
      const { uri, name, mimeType = '' } = assets[0];
      const copy = new File(uri);
      try {
        checkSize(copy.size, maxBytes);
        return { name, contentType: mimeType, bytes: await copy.bytes() };
      } finally {
        discard(copy);
      }
    },
    canShare: () => true,
    share: async ({ name, contentType, bytes }) => {
      const folder = new Directory(outbox, String(Date.now()));
      const copy = new File(folder, name);
      try {
        folder.create({ intermediates: true, idempotent: true });
        copy.create({ overwrite: true });
        copy.write(bytes);
        await shareAsync(copy.uri, { mimeType: contentType, dialogTitle: name });
      } finally {
        setTimeout(() => discard(folder), KEPT_MS);
      }
    },
  };
}
