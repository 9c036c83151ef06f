import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  chooseBackupFile,
  confirmReplace,
  launchApp,
  press,
  readFigure,
  renderApp,
} from '../support/appDriver';
import { buildBackup, buildBackupOf, TWO_CHARGES } from '../support/builders';
import {
  createFakeServices,
  createSeededStorage,
} from '../support/fakeServices';
import { createFakeStorage, isWriteMethod } from '../support/fakeStorage';

async function createDamagedStorage() {
  const storage = await createSeededStorage({
    backup: buildBackupOf(TWO_CHARGES),
  });
  return createFakeStorage({
    ...storage.getSnapshot(),
    'v1:manifest': '{"generation',
  });
}

describe('launch', () => {
  it('shows the mark, not Add vehicle, while loading', async () => {
    renderApp(
      createFakeServices(await createSeededStorage({ backup: buildBackup() })),
    );

    expect(screen.getByLabelText('Opening Kilotally')).toBeOnTheScreen();
    expect(screen.queryByText('Add vehicle')).toBeNull();
    await advanceTime();
  });

  it('catches a render error and recovers on Try again', async () => {
    console.error.mockImplementation(() => {});
    const uses24HourClock = () => {
      throw new Error('Injected render failure');
    };
    await launchApp({ backup: buildBackup(), locale: { uses24HourClock } });
    await press('Add charge');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await press('Try again');

    expect(screen.getByText('Add your first charge')).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  it('opens for damaged data and writes nothing', async () => {
    const { storage } = await launchApp({
      storage: await createDamagedStorage(),
    });

    expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
    expect(storage.calls.filter(isWriteMethod)).toEqual([]);
  });

  it('opens the ledger when Retry can read it', async () => {
    const storage = await createSeededStorage({
      backup: buildBackupOf(TWO_CHARGES),
    });
    storage.shouldFail = () => true;
    await launchApp({ storage });
    storage.shouldFail = () => false;

    await press('Retry');

    expect(readFigure('Cumulative cost')).toBe('¥110');
  });

  it('saves the raw values to a file', async () => {
    const { storage, files } = await launchApp({
      storage: await createDamagedStorage(),
    });

    await press('Save the raw data to a file');

    expect(JSON.parse(files.saveFile.mock.lastCall[0].text).values).toEqual(
      storage.getSnapshot(),
    );
  });

  it('restores a backup over the damaged data', async () => {
    await launchApp({ storage: await createDamagedStorage() });

    await press('Restore from a backup');
    await chooseBackupFile(buildBackupOf([{ amount: 7 }]));
    await confirmReplace();

    expect(readFigure('Cumulative cost')).toBe('¥7');
  });
});
