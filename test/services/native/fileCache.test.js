import {
  copyFile,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import {
  removeCachedFiles,
  writeTextFile,
} from '../../../src/services/native/fileCache';
import { capturePng } from '../../../src/services/native/imageCapture';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));

const TEXT_FILE = { name: 'a.csv', mimeType: 'text/csv', text: '\uFEFFa' };
const CAPTURE_URI = 'file:///external-cache/capture.png';

let paths;

// Reproduces the library's rejections for a missing parent, file or vacant destination.
beforeEach(() => {
  paths = new Set();
  const createFile = async path => {
    if (!paths.has('/cache/exports') || paths.has(path)) {
      throw new Error(`Cannot create ${path}`);
    }
    paths.add(path);
  };
  exists.mockImplementation(async path => paths.has(path));
  mkdir.mockImplementation(async path => paths.add(path));
  writeFile.mockImplementation(createFile);
  copyFile.mockImplementation((_, path) => createFile(path));
  unlink.mockImplementation(async path => {
    if (!paths.delete(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  });
  captureRef.mockResolvedValue(CAPTURE_URI);
});

describe('writeTextFile', () => {
  it('resolves with a file URL inside the internal cache', async () => {
    await expect(writeTextFile(TEXT_FILE)).resolves.toEqual({
      uri: 'file:///cache/exports/a.csv',
      name: 'a.csv',
      mimeType: 'text/csv',
    });
  });

  it('rejects when the write fails', async () => {
    writeFile.mockRejectedValue(new Error('ENOENT'));

    await expect(writeTextFile(TEXT_FILE)).rejects.toThrow('ENOENT');
  });
});

describe('removeCachedFiles', () => {
  it('removes the export directory', async () => {
    await writeTextFile(TEXT_FILE);

    await removeCachedFiles();

    expect(paths.has('/cache/exports')).toBe(false);
  });

  it('resolves when nothing was exported', async () => {
    await expect(removeCachedFiles()).resolves.toBeUndefined();
  });
});

describe('capturePng', () => {
  const viewRef = { current: {} };

  it('uses the renderer that handles tall views', async () => {
    await capturePng(viewRef, 'a.png');

    expect(captureRef).toHaveBeenCalledWith(viewRef, {
      format: 'png',
      useRenderInContext: true,
    });
  });

  it('replaces an earlier image of the same name in the internal cache', async () => {
    await capturePng(viewRef, 'a.png');

    await expect(capturePng(viewRef, 'a.png')).resolves.toMatchObject({
      uri: 'file:///cache/exports/a.png',
    });
  });

  it('releases the capture when copying fails', async () => {
    copyFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(capturePng(viewRef, 'a.png')).rejects.toThrow('ENOSPC');

    expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_URI);
  });

  it('rejects when captureRef throws synchronously', async () => {
    captureRef.mockImplementation(() => {
      throw new Error('Missing view');
    });

    await expect(capturePng(viewRef, 'a.png')).rejects.toThrow('Missing view');
  });
});
