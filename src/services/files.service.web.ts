import { getDocumentAsync } from 'expo-document-picker';

import { MINUTE } from '@/helpers/time/wallTime';

import type * as native from './files.service';

/** A browser keeps no copies, and its downloads are out of the page's reach. */
export const removeExportedFiles: typeof native.removeExportedFiles = () =>
  Promise.resolve();

export const shareFile: typeof native.shareFile = async (
  { name, mimeType },
  fill,
) => {
  const parts: Blob[] = [];
  let size = 0;
  await fill((text) => {
    const part = new Blob([text]);
    parts.push(part);
    size += part.size;
    return size;
  });

  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.click();
  // The download may start well after the click.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
  return 'saved';
};

export const pickFile: typeof native.pickFile = async (open) => {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  URL.revokeObjectURL(assets[0].uri);
  return open({
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  });
};
