import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { assertBackupSize } from '../../../src/domain/backup';
import {
  pickTextFile,
  saveFile,
} from '../../../src/services/native/documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => typeof error?.code === 'string',
  types: { allFiles: '*/*' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const OVERSIZED_BYTES = 60e6;

describe('pickTextFile', () => {
  const pickedFile = {
    uri: 'content://documents/1',
    name: '备份.json',
    size: 2,
  };

  beforeEach(() => {
    pick.mockResolvedValue([pickedFile]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///My%20Cache/copy/restore.json' },
    ]);
    stat.mockResolvedValue({ size: 2 });
    readFile.mockResolvedValue('{}');
    unlink.mockResolvedValue();
  });

  it('reads the local copy by its decoded path', async () => {
    await expect(pickTextFile(assertBackupSize)).resolves.toEqual({
      name: '备份.json',
      text: '{}',
    });

    expect(readFile).toHaveBeenCalledWith(
      'file:///My Cache/copy/restore.json',
      'utf8',
    );
  });

  it('resolves with null when cancelled', async () => {
    pick.mockRejectedValue(CANCELLATION);

    await expect(pickTextFile(assertBackupSize)).resolves.toBeNull();
  });

  it('rejects on any other picker error', async () => {
    pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });

    await expect(pickTextFile(assertBackupSize)).rejects.toEqual({
      code: 'ASYNC_OP_IN_PROGRESS',
    });
  });

  it('rejects when the copy resolves with an error status', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data' },
    ]);

    await expect(pickTextFile(assertBackupSize)).rejects.toThrow(/No data/);
  });

  it('refuses an oversized file before copying it', async () => {
    pick.mockResolvedValue([{ ...pickedFile, size: OVERSIZED_BYTES }]);

    await expect(pickTextFile(assertBackupSize)).rejects.toThrow(/50 MB/);

    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('refuses an oversized file of unreported size before reading it', async () => {
    pick.mockResolvedValue([{ ...pickedFile, size: null }]);
    stat.mockResolvedValue({ size: OVERSIZED_BYTES });

    await expect(pickTextFile(assertBackupSize)).rejects.toThrow(/50 MB/);

    expect(readFile).not.toHaveBeenCalled();
  });

  it("removes the copy's directory when reading fails", async () => {
    readFile.mockRejectedValue(new Error('ENOENT'));

    await expect(pickTextFile(assertBackupSize)).rejects.toThrow('ENOENT');

    expect(unlink).toHaveBeenCalledWith('file:///My Cache/copy');
  });
});

describe('saveFile', () => {
  const file = {
    uri: 'file:///cache/a.csv',
    name: 'a.csv',
    mimeType: 'text/csv',
  };

  it('saves a copy with its name and type', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    await expect(saveFile(file)).resolves.toBe(true);

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [file.uri],
      fileName: 'a.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  it('resolves with false when cancelled', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    await expect(saveFile(file)).resolves.toBe(false);
  });

  it('rejects when the resolved entry carries an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'Disk full' }]);

    await expect(saveFile(file)).rejects.toThrow(/Disk full/);
  });
});
