import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import * as recordsModule from '../../src/domain/records';
import {
  addCharge,
  advanceTime,
  blur,
  fill,
  getField,
  launchApp,
  openCharge,
  pickDateTime,
  press,
  readFigure,
} from '../support/appDriver';
import { buildBackup, buildBackupOf, TWO_CHARGES } from '../support/builders';
import { isWriteMethod } from '../support/fakeStorage';

const THIRD_CHARGE = { Odometer: '1600', Energy: '30', Amount: '30' };

async function openChargeForm(overridesList = TWO_CHARGES, vehicleOverrides) {
  const services = await launchApp({
    backup: buildBackupOf(overridesList, vehicleOverrides),
  });
  await press('Add charge');
  return services;
}

describe('typed numbers', () => {
  it('accepts a decimal comma and a thousands separator', async () => {
    await launchApp({ backup: buildBackupOf([{}]) });

    await addCharge({ Odometer: '1.200', Energy: '30,5', Amount: '12,34' });

    expect(readFigure('Cost per 100 km')).toBe('¥6.17');
  });

  it('shows the rounded value when a field loses focus', async () => {
    await openChargeForm();
    await fill({ Energy: '45,125' });

    await blur('Energy');

    expect(getField('Energy')).toHaveDisplayValue('45.13');
  });

  it('names each missing number on saving', async () => {
    await openChargeForm();

    await press('Save charge');

    expect(screen.getAllByText(/^Enter the/)).toHaveLength(3);
  });

  it('clears an error once the number is corrected', async () => {
    await openChargeForm();
    await fill({ Amount: '1,250' });
    await blur('Amount');
    expect(screen.getByText(/without a thousands separator/)).toBeOnTheScreen();

    await fill({ Amount: '1250' });

    expect(screen.queryByText(/without a thousands separator/)).toBeNull();
  });

  it('refuses a note above 500 characters', async () => {
    await openChargeForm();
    await fill({ ...THIRD_CHARGE, 'Note (optional)': '充'.repeat(501) });

    await press('Save charge');

    expect(screen.getByText('Use at most 500 characters')).toBeOnTheScreen();
  });
});

describe('live feedback', () => {
  it('shows the previous reading and the distance driven', async () => {
    await openChargeForm();

    await fill({ Odometer: '1535.2' });

    expect(
      screen.getByText('Last: 1,300 km · 235.2 km driven'),
    ).toBeOnTheScreen();
  });

  it('shows the lifetime averages with this charge included', async () => {
    await openChargeForm();

    await fill(THIRD_CHARGE);

    expect(screen.getByText('¥15.00 · 12.5 kWh per 100 km')).toBeOnTheScreen();
  });

  it('warns about a long distance but still saves', async () => {
    await openChargeForm();
    await fill({ ...THIRD_CHARGE, Odometer: '13000' });
    expect(screen.getByText(/more than 1,500 km/)).toBeOnTheScreen();

    await press('Save charge');

    expect(screen.getByText('Over 12,000 km and 3 charges')).toBeOnTheScreen();
  });

  it('warns about more energy than the battery holds', async () => {
    await openChargeForm(TWO_CHARGES, { batteryKwh: 62 });

    await fill({ Energy: '273.4' });

    expect(
      screen.getByText("That's more than this 62 kWh battery holds."),
    ).toBeOnTheScreen();
  });

  it('warns about a cycle far above the range estimate', async () => {
    await openChargeForm([
      { socAfter: 90 },
      { odometerKm: 1200, socBefore: 40, socAfter: 90 },
    ]);

    await fill({ Odometer: '1600', 'Battery % before': '40' });

    expect(screen.getByText(/implies a 800 km range/)).toBeOnTheScreen();
  });

  it('does not scan the ledger while typing', async () => {
    await openChargeForm();
    const scanSpy = jest.spyOn(recordsModule, 'omitRecord');

    await fill(THIRD_CHARGE);

    expect(scanSpy).not.toHaveBeenCalled();
  });

  it('does not render Home while typing', async () => {
    await openChargeForm();
    const getHomeProps = () =>
      screen.getByText('Over 300 km and 2 charges', {
        includeHiddenElements: true,
      }).props;
    const initialProps = getHomeProps();

    await fill(THIRD_CHARGE);

    expect(getHomeProps()).toBe(initialProps);
  });
});

describe('price chips', () => {
  async function selectHomePrice() {
    await openChargeForm([{ energyKwh: 100, amount: 58 }]);
    await fill({ Energy: '38.4' });
    await press('¥0.58/kWh', 'radio');
  }

  it('fills the amount from the energy', async () => {
    await selectHomePrice();

    expect(getField('Amount')).toHaveDisplayValue('22.27');
  });

  it('keeps the amount in step with the energy', async () => {
    await selectHomePrice();

    await fill({ Energy: '10' });

    expect(getField('Amount')).toHaveDisplayValue('5.80');
  });

  it('stops once an amount is typed', async () => {
    await selectHomePrice();

    await fill({ Amount: '25', Energy: '10' });

    expect(getField('Amount')).toHaveDisplayValue('25');
  });

  it('fills 0 for a free charge', async () => {
    await openChargeForm();

    await press('Free', 'radio');

    expect(getField('Amount')).toHaveDisplayValue('0');
  });
});

describe('date and time', () => {
  it('refuses a future time', async () => {
    await openChargeForm();

    await pickDateTime('Time', '2027-01-10T23:00:00+08:00');

    expect(screen.getByText("Date can't be in the future")).toBeOnTheScreen();
  });

  it('accepts a stored future time that was not changed', async () => {
    await launchApp({
      backup: buildBackupOf([{ chargedAt: '2027-02-01T04:00:00.000Z' }]),
    });
    await openCharge('Feb 1');
    await fill({ Amount: '70' });

    await press('Save charge');

    expect(readFigure('Cumulative cost')).toBe('¥70');
  });

  it('offers no date before 1900', async () => {
    const { dateTimePicker } = await openChargeForm();

    await press(/^Date, /);

    const [{ minimumDate }] = dateTimePicker.openDialog.mock.lastCall;
    expect(minimumDate.getFullYear()).toBe(1900);
  });

  it('reports a picker that fails to open', async () => {
    const { dateTimePicker } = await openChargeForm();
    dateTimePicker.openDialog.mockRejectedValueOnce(new Error('No activity'));

    await press(/^Date, /);

    expect(screen.getByText(/Couldn't open the picker/)).toBeOnTheScreen();
  });

  it('takes the date from an inline picker in a sheet', async () => {
    const InlinePicker = ({ onChange }) => (
      <Text
        role="button"
        onPress={() => onChange(new Date('2027-01-03T09:41:00+08:00'))}
      >
        Pick January 3
      </Text>
    );
    await launchApp({
      backup: buildBackup(),
      dateTimePicker: { InlinePicker },
    });
    await press('Add charge');

    await press(/^Date, /);
    await press('Pick January 3');
    await press('Done');

    expect(screen.getByText('Sun, Jan 3')).toBeOnTheScreen();
  });

  it("follows the phone's 24-hour clock", async () => {
    await launchApp({
      backup: buildBackup(),
      locale: { uses24HourClock: () => true },
    });

    await press('Add charge');

    expect(screen.getByText('09:41')).toBeOnTheScreen();
  });
});

describe('a missed charge', () => {
  const CHECKBOX_LABEL = "I didn't log a charge before this one";

  it('cannot be marked on the first charge', async () => {
    await openChargeForm([]);

    expect(screen.queryByText(CHECKBOX_LABEL)).toBeNull();
  });

  it('counts in the total but not in the rates', async () => {
    await openChargeForm();
    await fill(THIRD_CHARGE);

    await press(CHECKBOX_LABEL, 'checkbox');
    await press('Save charge');

    expect(readFigure('Cost per 100 km')).toBe('¥20.00');
    expect(readFigure('Cumulative cost')).toBe('¥140');
  });
});

describe('saving and leaving', () => {
  it('saves once on a double tap', async () => {
    await openChargeForm();
    await fill(THIRD_CHARGE);
    const saveButton = screen.getByRole('button', { name: 'Save charge' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(screen.getByText('Over 600 km and 3 charges')).toBeOnTheScreen();
  });

  it('keeps the form filled when the write fails', async () => {
    const { storage } = await openChargeForm();
    await fill(THIRD_CHARGE);
    storage.shouldFail = isWriteMethod;

    await press('Save charge');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getField('Odometer')).toHaveDisplayValue('1600');
  });

  it('leaves Home unchanged when the write fails', async () => {
    const { storage } = await openChargeForm();
    await fill(THIRD_CHARGE);
    storage.shouldFail = isWriteMethod;

    await press('Save charge');
    await press('Close');
    await press('Discard');

    expect(readFigure('Cumulative cost')).toBe('¥110');
  });

  it('keeps a changed form when the owner declines to discard it', async () => {
    await openChargeForm();
    await fill({ Odometer: '1600' });

    await press('Close');
    await press('Keep editing');

    expect(getField('Odometer')).toHaveDisplayValue('1600');
  });

  it('closes an unchanged form without asking', async () => {
    await openChargeForm();

    await press('Close');

    expect(screen.getByText('Recent charges')).toBeOnTheScreen();
  });
});
