import { screen } from '@testing-library/react-native';
import demoBackup from '../../dev/demo-backup.json';
import {
  launchApp,
  openSetting,
  press,
  saveToFiles,
} from '../support/appDriver';
import { buildBackupOf, TWO_CHARGES } from '../support/builders';

async function openExport(
  name,
  options = { backup: buildBackupOf(TWO_CHARGES) },
) {
  const services = await launchApp(options);
  await openSetting(name);
  return services;
}

const countRows = text => text.trim().split('\r\n').length - 1;

describe('exporting', () => {
  it('shares a file named after the vehicle and the time', async () => {
    const { files } = await openExport(/^Export CSV/);

    await press('Share');

    expect(files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        name: 'kilotally-charges-my-car-2027-01-10-0941.csv',
        mimeType: 'text/csv',
      }),
    );
  });

  it('confirms a saved file', async () => {
    await openExport(/^Back up/);

    await press('Save to files');

    expect(screen.getByText('File saved')).toBeOnTheScreen();
  });

  it('is silent when saving is cancelled', async () => {
    const { files } = await openExport(/^Back up/);
    files.saveFile.mockResolvedValueOnce(false);

    await press('Save to files');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a failure', async () => {
    const { files } = await openExport(/^Back up/);
    files.writeTextFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await press('Share');

    expect(screen.getByText("Couldn't export the file")).toBeOnTheScreen();
  });

  it('is busy until the share sheet closes', async () => {
    const { files } = await openExport(/^Back up/);
    files.shareFile.mockReturnValueOnce(new Promise(() => {}));

    await press('Share');

    expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
  });
});

describe('exporting with Pro', () => {
  const proOptions = { backup: demoBackup, isPro: true };

  it('limits a CSV to the current vehicle by default', async () => {
    await openExport(/^Export CSV/, proOptions);

    expect(countRows((await saveToFiles()).text)).toBe(132);
  });

  it("writes every vehicle's charges to one CSV", async () => {
    await openExport(/^Export CSV/, proOptions);

    await press(/^All vehicles/, 'radio');

    expect(countRows((await saveToFiles()).text)).toBe(192);
  });

  it('writes a summary row per vehicle', async () => {
    await openExport(/^Export CSV/, proOptions);

    await press(/^Vehicle summary/, 'radio');

    expect((await saveToFiles()).text).toContain(
      'City hatch,60,10317.4,1476.44,960.9,9.18,14.1,299,209,3',
    );
  });

  it('backs up every vehicle by default, without the entitlement', async () => {
    await openExport(/^Back up/, proOptions);

    const { text } = await saveToFiles();

    expect(JSON.parse(text)).toEqual({
      ...demoBackup,
      exportedAt: expect.any(String),
    });
  });
});
