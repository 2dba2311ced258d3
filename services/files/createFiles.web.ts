import { MINUTE_MS } from '@turnlark/rules/time';
import { getDocumentAsync } from 'expo-document-picker';
import { checkSize } from './checkSize';
import type { Files, NamedFile } from './types';

function toFile({ name, contentType, bytes }: NamedFile): File {
  return new File([bytes as Uint8Array<ArrayBuffer>], name, { type: contentType });
}

export function createFiles(): Files {
  return {
    pick: async ({ types, maxBytes }) => {
      const { assets } = await getDocumentAsync({ type: types, base64: false });
      if (!assets?.[0]?.file) return null;
      const { file, uri } = assets[0];
      URL.revokeObjectURL(uri);
      checkSize(file.size, maxBytes);
      const bytes = new Uint8Array(await file.arrayBuffer());
      return { name: file.name, contentType: file.type, bytes };
    },
    download: (file) => {
      const href = URL.createObjectURL(toFile(file));
      Object.assign(document.createElement('a'), { href, download: file.name }).click();
      // Safari asks first, and reads the file only after the answer.
      setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
    },
    canShare: (file) => 'canShare' in navigator && navigator.canShare({ files: [toFile(file)] }),
    share: (file) =>
      navigator.share({ files: [toFile(file)] }).catch((error: Error) => {
        if (error.name !== 'AbortError') throw error;
      }),
  };
}
