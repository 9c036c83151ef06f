import { screen } from '@testing-library/react-native';
import demoBackup from '../../dev/demo-backup.json';
import {
  chooseBackupFile,
  confirmReplace,
  launchApp,
  openSetting,
  press,
  readFigure,
  restartApp,
} from '../support/appDriver';
import { buildBackup, buildBackupOf, TWO_CHARGES } from '../support/builders';
import { isWriteMethod } from '../support/fakeStorage';

async function openRestore({ isPro } = {}) {
  const services = await launchApp({
    backup: buildBackupOf(TWO_CHARGES),
    isPro,
  });
  await openSetting('Restore from a backup');
  return services;
}

describe('choosing a backup file', () => {
  it('previews what it holds and what will be deleted, without writing', async () => {
    const { storage } = await openRestore({ isPro: true });

    await chooseBackupFile(demoBackup);

    expect(
      screen.getByText('132 charges · latest Jan 8, 2027'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('2 charges · latest Dec 2, 2026'),
    ).toBeOnTheScreen();
    expect(storage.calls.filter(isWriteMethod)).toEqual([]);
  });

  it('is silent when cancelled', async () => {
    await openRestore();

    await press('Choose a backup file');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('names the cause of a refusal', async () => {
    await openRestore();

    await chooseBackupFile(buildBackup({ schemaVersion: 2 }));

    expect(screen.getByRole('alert')).toHaveTextContent(
      /isn't a valid backup.*Update the app/,
    );
  });

  it('refuses an oversized file by its size', async () => {
    const { files } = await openRestore();
    files.pickTextFile.mockImplementationOnce(async assertSize =>
      assertSize(60e6),
    );

    await press('Choose a backup file');

    expect(screen.getByText("It's larger than 50 MB.")).toBeOnTheScreen();
  });

  it('reports a file that cannot be read', async () => {
    const { files } = await openRestore();
    files.pickTextFile.mockRejectedValueOnce(new Error('ENOENT'));

    await press('Choose a backup file');

    expect(screen.getByText("Couldn't read the file")).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('works from Add vehicle and survives a restart', async () => {
    await launchApp();
    await press('Restore from a backup');
    await chooseBackupFile(buildBackupOf(TWO_CHARGES));
    await press('Replace all data');

    await restartApp();

    expect(readFigure('Cumulative cost')).toBe('¥110');
  });

  it('keeps the old ledger when a write fails', async () => {
    const { storage } = await openRestore();
    const snapshot = storage.getSnapshot();
    await chooseBackupFile(demoBackup);
    storage.shouldFail = methodName => methodName === 'setMany';

    await confirmReplace();

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(storage.getSnapshot()).toEqual(snapshot);
  });

  it('shows progress and stays open while it writes', async () => {
    const { storage } = await openRestore();
    await chooseBackupFile(demoBackup);
    storage.setMany = () => new Promise(() => {});

    await confirmReplace();
    await press('Back');

    expect(
      screen.getByRole('progressbar', { name: 'Restoring' }),
    ).toBeOnTheScreen();
  });

  it('keeps Pro', async () => {
    await openRestore({ isPro: true });
    await chooseBackupFile(demoBackup);
    await confirmReplace();

    await restartApp();

    expect(
      screen.getByRole('button', { name: 'Switch vehicle, Family SUV' }),
    ).toBeOnTheScreen();
  });

  it('cannot grant Pro', async () => {
    await openRestore();
    const content = buildBackup({
      pro: true,
      entitlement: { pro: true },
      settings: { pro: true },
    });

    await chooseBackupFile(content);
    await confirmReplace();

    expect(
      screen.getByRole('button', { name: 'Switch vehicle, My car, needs Pro' }),
    ).toBeOnTheScreen();
  });
});

describe('a multi-vehicle backup on the free tier', () => {
  it('restores only the first vehicle, after a warning', async () => {
    await openRestore();
    await chooseBackupFile(demoBackup);
    expect(
      screen.getByText('Only Family SUV will be restored'),
    ).toBeOnTheScreen();

    await confirmReplace();
    await openSetting(/^Vehicles/);

    expect(screen.getByText('Family SUV')).toBeOnTheScreen();
    expect(screen.queryByText('City hatch')).toBeNull();
  });

  it('asks first even on an empty phone', async () => {
    await launchApp();
    await press('Restore from a backup');
    await chooseBackupFile(demoBackup);

    await press('Replace all data');

    expect(
      screen.getByText('Without Pro, only Family SUV comes back.'),
    ).toBeOnTheScreen();
  });

  it('restores every vehicle after Restore purchase', async () => {
    const { billing } = await openRestore();
    billing.outcome = 'alreadyOwned';
    await chooseBackupFile(demoBackup);

    await press('Restore purchase');
    await confirmReplace();

    expect(screen.getByText('2 vehicles and 192 charges')).toBeOnTheScreen();
  });
});
