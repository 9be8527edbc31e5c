import { getDocumentAsync } from 'expo-document-picker';
import type { FileHandle } from 'expo-file-system';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { WriteError } from '@/helpers/errors';
import { MINUTE } from '@/helpers/time/wallTime';
import type { FileLabel, ReadableFile, WriteText } from '@/types/files';

import { logAndReturn } from './log.service';
import { pause } from './scheduler.service';

const EXPORTS = 'exports';
/** Where expo-document-picker puts its copy of a chosen file. */
const PICKED = 'DocumentPicker';

/** The app that receives a file may go on reading it after the share sheet has closed. */
const KEEP_SHARED_FOR = 10 * MINUTE;
/** On iOS a share sheet that could not be presented never answers. */
const SHARE_WAIT = 10_000;

let cleanupTimer: ReturnType<typeof setTimeout> | undefined;
let isPicking = false;

const removeFolder = async (name: string): Promise<void> => {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
};

/** What will not go now goes with the next file, or at the next launch. */
const tryRemoveFolder = (name: string): Promise<void> =>
  removeFolder(name).catch(logAndReturn('files.tryRemoveFolder'));

const whileOpen = async <T>(
  handle: FileHandle,
  task: (handle: FileHandle) => Promise<T>,
): Promise<T> => {
  try {
    return await task(handle);
  } finally {
    handle.close();
  }
};

/** Removes the plain journal text that exporting and restoring leave in the cache. */
export const removeExportedFiles = async (): Promise<void> => {
  await Promise.all([EXPORTS, PICKED].map(removeFolder));
};

const offer = async (
  file: File,
  { name, mimeType }: FileLabel,
): Promise<void> => {
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
  cleanupTimer = setTimeout(
    () => void tryRemoveFolder(EXPORTS),
    KEEP_SHARED_FOR,
  );
};

/**
 * Offers the file that `fill` writes, or nothing at all if `fill` rejects.
 * A share sheet never says whether the person saved the file or cancelled.
 */
export const shareFile = async (
  label: FileLabel,
  fill: (write: WriteText) => Promise<void>,
): Promise<'saved' | 'offered'> => {
  clearTimeout(cleanupTimer);
  await tryRemoveFolder(EXPORTS);
  try {
    const file = new File(Paths.cache, EXPORTS, label.name);
    file.create({ intermediates: true, overwrite: true });
    let size = 0;
    await whileOpen(file.open(FileMode.WriteOnly), (handle) =>
      fill((text) => {
        const bytes = new TextEncoder().encode(text);
        try {
          if (bytes.length) handle.writeBytes(bytes);
        } catch (error) {
          throw new WriteError(error);
        }
        size += bytes.length;
        return size;
      }),
    );
    await Promise.race([offer(file, label), pause(SHARE_WAIT)]);
  } catch (error) {
    await tryRemoveFolder(EXPORTS);
    throw error;
  }
  return 'offered';
};

/** What `open` makes of a file that the person chooses, or null if they choose none. */
export const pickFile = async <T>(
  open: (file: ReadableFile) => Promise<T>,
): Promise<T | null> => {
  // The picker rejects a second call, which a double tap would make.
  if (isPicking) return null;
  isPicking = true;
  try {
    // Any type, since file providers call JSON plain text or binary as they please.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    return await whileOpen(copy.open(FileMode.ReadOnly), (handle) =>
      open({
        size: copy.size,
        read: async (offset, length) => {
          handle.offset = offset;
          return handle.readBytes(length);
        },
      }),
    );
  } finally {
    await tryRemoveFolder(PICKED);
    isPicking = false;
  }
};
