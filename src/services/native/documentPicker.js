import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';

/** Resolves with the first result of `dialogPromise`, or null when it is cancelled. */
async function getDialogResult(dialogPromise) {
  try {
    const [result] = await dialogPromise;
    return result;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Resolves with true once the file is saved, and false when the dialog is cancelled. */
export async function saveFile({ uri, name, mimeType }) {
  const result = await getDialogResult(
    saveDocuments({ sourceUris: [uri], fileName: name, mimeType, copy: true }),
  );
  if (result?.error) {
    throw new Error(`saveDocuments failed for ${name}: ${result.error}`);
  }
  return result !== null;
}

async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'restore.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri);
}

/**
 * Resolves with the picked file's `{ name, text }`, or null when cancelled.
 * `assertSize(byteCount)` runs before the file is read and throws to refuse it.
 */
export async function pickTextFile(assertSize) {
  // Some providers label JSON as a binary type, so a type filter would hide it.
  const file = await getDialogResult(pick({ type: [types.allFiles] }));
  if (file === null) {
    return null;
  }
  if (file.size !== null) {
    assertSize(file.size);
  }

  const localUri = await copyToCache(file.uri);
  try {
    assertSize((await stat(localUri)).size);
    return { name: file.name, text: await readFile(localUri, 'utf8') };
  } finally {
    // Each copy has its own directory; the system evicts one that is left over.
    const copyDirectory = localUri.slice(0, localUri.lastIndexOf('/'));
    await unlink(copyDirectory).catch(() => {});
  }
}
