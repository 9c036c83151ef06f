import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

// The share sheet on Android can serve files only from the internal cache.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

async function removeIfPresent(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Calls `write(path)` with a vacant path for `name` and resolves with the file. */
async function createFile({ name, mimeType }, write) {
  const path = `${EXPORT_DIRECTORY}/${name}`;
  await mkdir(EXPORT_DIRECTORY);
  await removeIfPresent(path);
  await write(path);
  return { uri: `file://${path}`, name, mimeType };
}

export function writeTextFile({ name, mimeType, text }) {
  return createFile({ name, mimeType }, path => writeFile(path, text, 'utf8'));
}

export function copyIntoCache({ name, mimeType, sourcePath }) {
  return createFile({ name, mimeType }, path => copyFile(sourcePath, path));
}

/** Runs at launch, because a receiving app may read a file after sharing ends. */
export function removeCachedFiles() {
  return removeIfPresent(EXPORT_DIRECTORY);
}
