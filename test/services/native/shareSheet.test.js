import Share from 'react-native-share';
import { shareFile } from '../../../src/services/native/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = {
  uri: 'file:///cache/a.csv',
  name: 'a.csv',
  mimeType: 'text/csv',
};

describe('shareFile', () => {
  it('shares one URL with its type and no message', async () => {
    await shareFile(file);

    expect(Share.open).toHaveBeenCalledWith({
      url: file.uri,
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('reports no outcome when the sheet is dismissed', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    await expect(shareFile(file)).resolves.toBeUndefined();
  });

  it('rejects when the sheet cannot open', async () => {
    Share.open.mockRejectedValue(new Error('null object reference'));

    await expect(shareFile(file)).rejects.toThrow('null object reference');
  });
});
