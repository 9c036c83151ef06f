import { screen } from '@testing-library/react-native';
import {
  addCharge,
  deleteCharge,
  fill,
  getField,
  launchApp,
  openCharge,
  pickDateTime,
  press,
  readFigure,
  restartApp,
} from '../support/appDriver';
import { buildBackupOf, TWO_CHARGES } from '../support/builders';
import { isWriteMethod } from '../support/fakeStorage';

const THREE_CHARGES = [
  ...TWO_CHARGES,
  { odometerKm: 1600, energyKwh: 30, amount: 30 },
];

describe('correcting the ledger', () => {
  it('an odometer correction updates Home', async () => {
    await launchApp({
      backup: buildBackupOf([
        TWO_CHARGES[0],
        { ...TWO_CHARGES[1], odometerKm: 13_000 },
      ]),
    });

    await openCharge('Dec 2');
    await fill({ Odometer: '1300' });
    await press('Save charge');

    expect(readFigure('Cost per 100 km')).toBe('¥20.00');
  });

  it('a back-dated charge becomes the starting point', async () => {
    await launchApp({ backup: buildBackupOf(TWO_CHARGES) });

    await press('Add charge');
    await pickDateTime('Date', '2026-11-20T09:41:00+08:00');
    await fill({ Odometer: '500', Energy: '10', Amount: '5' });
    await press('Save charge');

    expect(readFigure('Cost per 100 km')).toBe('¥13.75');
  });

  it('deleting the first charge makes the second the starting point', async () => {
    await launchApp({ backup: buildBackupOf(THREE_CHARGES) });

    await deleteCharge('Dec 1');

    expect(readFigure('Cost per 100 km')).toBe('¥10.00');
  });

  it('cancelling a deletion keeps the charge', async () => {
    const { storage } = await launchApp({ backup: buildBackupOf(TWO_CHARGES) });
    await openCharge('Dec 1');

    await press('Delete');
    await press('Cancel');

    expect(storage.calls.filter(isWriteMethod)).toEqual([]);
  });

  it('Undo stores the deleted charge again, unchanged', async () => {
    const { storage } = await launchApp({
      backup: buildBackupOf(THREE_CHARGES),
    });
    const snapshot = storage.getSnapshot();
    await deleteCharge('Dec 2');

    await press('Undo');

    expect(storage.getSnapshot()).toEqual(snapshot);
  });

  it('a failed Undo can be tried again', async () => {
    const { storage } = await launchApp({ backup: buildBackupOf(TWO_CHARGES) });
    await deleteCharge('Dec 2');
    storage.shouldFail = isWriteMethod;
    await press('Undo');
    storage.shouldFail = () => false;

    await press('Undo');

    expect(readFigure('Cumulative cost')).toBe('¥110');
  });

  it('a conflicting charge can be corrected without losing the form', async () => {
    await launchApp({
      backup: buildBackupOf([
        TWO_CHARGES[0],
        { ...TWO_CHARGES[1], odometerKm: 13_000 },
      ]),
    });
    await addCharge({ Odometer: '1600', Energy: '30', Amount: '30' });

    await press('Check the charge of Dec 2, 2026');
    await fill({ Odometer: '1300' });
    await press('Save charge');

    expect(getField('Odometer')).toHaveDisplayValue('1600');
    expect(
      screen.getByText('Last: 1,300 km · 300 km driven'),
    ).toBeOnTheScreen();
  });

  it('additions, edits and deletions survive a restart', async () => {
    await launchApp({ backup: buildBackupOf(TWO_CHARGES) });
    await addCharge({ Odometer: '1600', Energy: '30', Amount: '33' });
    await openCharge('Dec 2');
    await fill({ Amount: '61' });
    await press('Save charge');
    await deleteCharge('Dec 1');

    await restartApp();

    expect(readFigure('Cost per 100 km')).toBe('¥11.00');
    expect(readFigure('Cumulative cost')).toBe('¥94');
  });
});
