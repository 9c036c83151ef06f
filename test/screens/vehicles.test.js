import { screen } from '@testing-library/react-native';
import demoBackup from '../../dev/demo-backup.json';
import {
  addCharge,
  fill,
  getField,
  launchApp,
  openSetting,
  openTab,
  press,
  readFigure,
  restartApp,
} from '../support/appDriver';
import { buildBackup, buildBackupOf, TWO_CHARGES } from '../support/builders';
import { isWriteMethod } from '../support/fakeStorage';

async function deleteVehicle(name) {
  await openSetting(/^Vehicles/);
  await press(new RegExp(`^${name}`));
  await press('Delete');
  await press('Delete vehicle');
}

describe('the vehicle form', () => {
  it.each([
    [{ Name: '  ' }, 'Give your vehicle a name'],
    [{ Name: 'x'.repeat(31) }, 'Use at most 30 characters'],
    [
      { Name: 'Car', 'Usable battery (optional)': '9' },
      'Usable battery must be between 10 and 200 kWh',
    ],
  ])('refuses %j', async (textsByLabel, expectedMessage) => {
    await launchApp();

    await fill(textsByLabel);
    await press('Save vehicle');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stays filled when the write fails', async () => {
    const { storage } = await launchApp();
    storage.shouldFail = isWriteMethod;

    await fill({ Name: 'My car' });
    await press('Save vehicle');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('My car');
  });

  it('edits the name, capacity and note', async () => {
    await launchApp({ backup: buildBackup() });
    await openSetting(/^Vehicles/);
    await press(/^My car/);

    await fill({
      Name: ' Zoe ',
      'Usable battery (optional)': '52,5',
      'Note (optional)': 'Leased',
    });
    await press('Save vehicle');

    expect(
      screen.getByRole('button', {
        name: 'Zoe, 0 charges · 52.5 kWh · Leased',
      }),
    ).toBeOnTheScreen();
  });
});

describe('deleting a vehicle', () => {
  it('states the number of its charges first', async () => {
    await launchApp({ backup: buildBackupOf(TWO_CHARGES) });
    await openSetting(/^Vehicles/);
    await press(/^My car/);

    await press('Delete');

    expect(screen.getByText(/deletes its 2 charges/)).toBeOnTheScreen();
  });

  it('returns to Add vehicle after the last one', async () => {
    await launchApp({ backup: buildBackupOf(TWO_CHARGES) });

    await deleteVehicle('My car');

    expect(
      screen.getByRole('heading', { name: 'Add vehicle' }),
    ).toBeOnTheScreen();
  });

  it('selects a remaining vehicle', async () => {
    await launchApp({ backup: demoBackup, isPro: true });

    await deleteVehicle('Family SUV');
    await press('Back');
    await openTab('Home');

    expect(readFigure('Cost per 100 km')).toBe('¥9.18');
  });

  it('keeps Pro after the last one and a restart', async () => {
    await launchApp({ backup: buildBackup(), isPro: true });
    await deleteVehicle('My car');

    await restartApp();
    await fill({ Name: 'Next car' });
    await press('Save vehicle');

    expect(
      screen.getByRole('button', { name: 'Switch vehicle, Next car' }),
    ).toBeOnTheScreen();
  });
});

describe('several vehicles', () => {
  async function switchToCityHatch() {
    await press(/^Switch vehicle/);
    await press(/^City hatch/, 'radio');
  }

  it("switching shows only the other vehicle's figures", async () => {
    await launchApp({ backup: demoBackup, isPro: true });

    await switchToCityHatch();

    expect(screen.getByText('Over 10,317 km and 60 charges')).toBeOnTheScreen();
  });

  it('the selection survives a restart', async () => {
    await launchApp({ backup: demoBackup, isPro: true });
    await openTab('Analysis');
    await switchToCityHatch();

    await restartApp();

    expect(readFigure('Cost per 100 km')).toBe('¥9.18');
  });

  it("a new vehicle's odometer is independent of the others", async () => {
    await launchApp({ backup: demoBackup, isPro: true });
    await press(/^Switch vehicle/);
    await press('Add vehicle');
    await fill({ Name: 'Van' });
    await press('Save vehicle');

    await addCharge({ Odometer: '10', Energy: '20', Amount: '30' });

    expect(readFigure('Cumulative cost')).toBe('¥30');
  });

  it('a failed switch is reported and keeps the vehicle', async () => {
    const { storage } = await launchApp({ backup: demoBackup, isPro: true });
    storage.shouldFail = isWriteMethod;

    await switchToCityHatch();

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(readFigure('Cost per 100 km')).toBe('¥11.30');
  });
});
