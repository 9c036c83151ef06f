import { screen } from '@testing-library/react-native';
import {
  addCharge,
  chooseBackupFile,
  confirmReplace,
  deleteCharge,
  fill,
  getField,
  launchApp,
  openSetting,
  openTab,
  press,
  readFigure,
  saveToFiles,
} from '../support/appDriver';
import { buildBackup, buildBackupOf, TWO_CHARGES } from '../support/builders';

const FIRST_CHARGE = { Odometer: '1000', Energy: '40', Amount: '50' };
const SECOND_CHARGE = { Odometer: '1300', Energy: '45', Amount: '60' };

describe('acceptance', () => {
  it('1: a fresh install asks for a vehicle, then shows an empty Home', async () => {
    await launchApp();

    await fill({ Name: 'My car' });
    await press('Save vehicle');

    expect(screen.getByText('Add your first charge')).toBeOnTheScreen();
    expect(screen.getAllByText('—')).toHaveLength(3);
  });

  it('2: two charges give cost and energy per 100 km and the cumulative cost', async () => {
    await launchApp({ backup: buildBackup() });

    await addCharge(FIRST_CHARGE);
    await addCharge(SECOND_CHARGE);

    expect(readFigure('Cost per 100 km')).toBe('¥20.00');
    expect(readFigure('Energy per 100 km')).toBe('15.0 kWh');
    expect(readFigure('Cumulative cost')).toBe('¥110');
  });

  it('3: a lower odometer in the same minute is blocked with the range message', async () => {
    const { storage } = await launchApp({ backup: buildBackup() });
    await addCharge(SECOND_CHARGE);
    const snapshot = storage.getSnapshot();

    await addCharge({ ...SECOND_CHARGE, Odometer: '1200' });

    expect(screen.getByText('9:41 AM')).toBeOnTheScreen();
    expect(
      screen.getByText('Odometer must be between 1,300 and 9,999,999 km'),
    ).toBeOnTheScreen();
    expect(storage.getSnapshot()).toEqual(snapshot);
  });

  it('4: a battery level that falls during a charge is not saved', async () => {
    const { storage } = await launchApp({ backup: buildBackup() });
    const snapshot = storage.getSnapshot();

    await addCharge({
      ...FIRST_CHARGE,
      'Battery % before': '80',
      'Battery % after': '30',
    });

    expect(
      screen.getByText('After must be higher than before'),
    ).toBeOnTheScreen();
    expect(storage.getSnapshot()).toEqual(snapshot);
  });

  it('5: one valid cycle gives stage 2 with both ranges', async () => {
    await launchApp({ backup: buildBackupOf([{ socAfter: 90 }]) });

    await addCharge({
      ...SECOND_CHARGE,
      Odometer: '1200',
      'Battery % before': '40',
    });

    expect(screen.getByText('Stage 2 · Preliminary')).toBeOnTheScreen();
    expect(readFigure('Full charge')).toBe('400 km');
    expect(readFigure('80% → 10%')).toBe('280 km');
  });

  it('6: the after level is not carried over', async () => {
    await launchApp({ backup: buildBackupOf([{ socAfter: 90 }]) });

    await press('Add charge');

    expect(getField('Battery % after')).toHaveDisplayValue('');
  });

  it('7: three cycles, 350 km and 120% give stage 3', async () => {
    await launchApp({ backup: buildBackupOf([{ socAfter: 90 }]) });

    for (const Odometer of ['1120', '1240', '1350']) {
      await addCharge({
        ...SECOND_CHARGE,
        Odometer,
        'Battery % before': '50',
        'Battery % after': '90',
      });
    }

    expect(screen.getByText('Stage 3 · Trusted')).toBeOnTheScreen();
  });

  it('8: adding a second vehicle on the free tier opens Upgrade', async () => {
    await launchApp({ backup: buildBackup() });
    await openSetting(/^Vehicles/);

    await press(/^Add vehicle/);

    expect(
      screen.getByRole('heading', { name: 'Lifetime Pro' }),
    ).toBeOnTheScreen();
  });

  it('9: a backup restores the records that were deleted after it', async () => {
    await launchApp({ backup: buildBackupOf(TWO_CHARGES) });
    await openSetting(/^Back up/);
    const { text } = await saveToFiles();
    await press('Back');
    await openTab('Records');
    await deleteCharge('Dec 2');
    await deleteCharge('Dec 1');

    await openSetting('Restore from a backup');
    await chooseBackupFile(text);
    await confirmReplace();

    expect(screen.getByText('Over 300 km and 2 charges')).toBeOnTheScreen();
    expect(readFigure('Cost per 100 km')).toBe('¥20.00');
    expect(readFigure('Cumulative cost')).toBe('¥110');
  });

  it('10: JSON that is not a backup is refused and changes nothing', async () => {
    const { storage } = await launchApp({ backup: buildBackupOf(TWO_CHARGES) });
    const snapshot = storage.getSnapshot();
    await openSetting('Restore from a backup');

    await chooseBackupFile({ hello: 'world' });

    expect(
      screen.getByText("This file isn't a valid backup"),
    ).toBeOnTheScreen();
    expect(storage.getSnapshot()).toEqual(snapshot);
  });

  it('11: the CSV of three records has a BOM, a header and three rows', async () => {
    await launchApp({
      backup: buildBackupOf([{}, {}, { note: '高速服务区' }]),
    });
    await openSetting(/^Export CSV/);

    const { text } = await saveToFiles();

    expect(text.split('\r\n')).toEqual([
      '\uFEFFvehicle,date,odometer_km,energy_kwh,amount,soc_before,soc_after,note',
      'My car,2026-12-01 12:00,1000,40,50,,,',
      'My car,2026-12-02 12:00,1100,40,50,,,',
      'My car,2026-12-03 12:00,1200,40,50,,,高速服务区',
      '',
    ]);
  });

  it('12: buying offline shows the offline message and leaves Pro locked', async () => {
    const { billing } = await launchApp({ backup: buildBackup() });
    billing.outcome = 'offline';
    await openSetting(/Upgrade to Lifetime Pro/);

    await press('Buy');

    expect(
      screen.getByText('Connect to the internet to buy'),
    ).toBeOnTheScreen();
    await press('Close');
    expect(screen.getByText('Upgrade to Lifetime Pro')).toBeOnTheScreen();
  });
});
