import { screen } from '@testing-library/react-native';
import demoBackup from '../../dev/demo-backup.json';
import { addCharge, launchApp, openTab } from '../support/appDriver';
import { buildBackup, buildBackupOf, TWO_CHARGES } from '../support/builders';

describe('Records', () => {
  it('lists the newest charge first', async () => {
    await launchApp({ backup: buildBackupOf(TWO_CHARGES) });

    await openTab('Records');

    const [firstRow, secondRow] = screen.getAllByRole('button', {
      name: /^Charge of/,
    });
    expect(firstRow).toHaveAccessibleName(/Dec 2/);
    expect(secondRow).toHaveAccessibleName(/Dec 1/);
  });

  it('heads each month with its subtotals', async () => {
    await launchApp({ backup: demoBackup });

    await openTab('Records');

    expect(
      screen.getByRole('heading', { name: /January 2027/ }),
    ).toHaveTextContent(/¥71.72.*2 charges · 72.1 kWh · 469 km/);
    expect(
      screen.getByRole('heading', { name: /December 2026/ }),
    ).toHaveTextContent(/¥240.80/);
  });

  it('shows a battery level of 0', async () => {
    await launchApp({ backup: buildBackupOf([{ socBefore: 0 }]) });

    await openTab('Records');

    expect(screen.getByText('Before 0%')).toBeOnTheScreen();
  });

  it('shows a charge that was added from its empty state', async () => {
    await launchApp({ backup: buildBackup() });
    await openTab('Records');

    await addCharge({ Odometer: '1000', Energy: '40', Amount: '50' });

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });
});
