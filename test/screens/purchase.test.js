import { screen } from '@testing-library/react-native';
import { unavailableBilling } from '../../src/services/billing';
import {
  advanceTime,
  launchApp,
  openSetting,
  openTab,
  press,
  restartApp,
  returnToForeground,
} from '../support/appDriver';
import { buildBackup, buildBackupOf, TWO_CHARGES } from '../support/builders';
import { isWriteMethod } from '../support/fakeStorage';

const UNLOCKED_SWITCHER = { name: 'Switch vehicle, My car' };

async function openUpgrade(outcome = 'succeed') {
  const services = await launchApp({ backup: buildBackup() });
  services.billing.outcome = outcome;
  jest.spyOn(services.billing, 'buyPro');
  await openSetting(/Upgrade to Lifetime Pro/);
  return services;
}

describe('buying Pro', () => {
  it("shows the store's price, whatever the ledger's currency", async () => {
    await launchApp({ backup: buildBackup({ settings: { currency: '€' } }) });

    await openSetting(/Upgrade to Lifetime Pro/);

    expect(screen.getByText('¥38')).toBeOnTheScreen();
  });

  it('stores the entitlement and says so', async () => {
    const { storage } = await openUpgrade();

    await press('Buy');

    expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
    expect(JSON.parse(storage.getSnapshot()['v1:entitlement'])).toEqual({
      pro: true,
      orderId: 'fake-order-1',
      purchasedAt: expect.stringMatching(/^2027-01-10/),
      installId: expect.any(String),
    });
  });

  it('survives a restart', async () => {
    await openUpgrade();
    await press('Buy');

    await restartApp();

    expect(screen.getByRole('button', UNLOCKED_SWITCHER)).toBeOnTheScreen();
  });

  it('ignores a second tap while busy', async () => {
    const { billing } = await openUpgrade('slow');

    await press('Buy');
    await press('Buy');

    expect(billing.buyPro).toHaveBeenCalledTimes(1);
  });

  it('offers Retry after 30 seconds', async () => {
    await openUpgrade('slow');
    await press('Buy');
    await advanceTime(29_000);
    expect(screen.getByRole('button', { name: 'Buy' })).toBeBusy();

    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('unlocks when the purchase completes after the timeout', async () => {
    await openUpgrade('slow');
    await press('Buy');

    await advanceTime(36_000);

    expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
  });

  it.each([
    ['declined', 'The payment was declined'],
    ['cancelled', 'Purchase cancelled'],
  ])('offers Retry when %s', async (outcome, expectedTitle) => {
    await openUpgrade(outcome);

    await press('Buy');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('offers no Retry while the payment is pending', async () => {
    await openUpgrade('pending');

    await press('Buy');

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('unlocks when the account already owns it', async () => {
    await openUpgrade('alreadyOwned');

    await press('Buy');

    expect(screen.getByText(/You already own Lifetime Pro/)).toBeOnTheScreen();
  });

  it('finishes a failed write on Retry without paying again', async () => {
    const { storage, billing } = await openUpgrade();
    storage.shouldFail = isWriteMethod;
    await press('Buy');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    storage.shouldFail = () => false;

    await press('Retry');

    expect(screen.getByText('Pro unlocked')).toBeOnTheScreen();
    expect(billing.buyPro).toHaveBeenCalledTimes(1);
  });

  it('is unavailable in a build without a store', async () => {
    await launchApp({ backup: buildBackup(), billing: unavailableBilling });

    await openSetting(/Upgrade to Lifetime Pro/);

    expect(
      screen.getByText("Purchases aren't available in this build"),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });
});

describe('ownership', () => {
  it('is granted on returning to the foreground', async () => {
    const { billing } = await launchApp({ backup: buildBackup() });
    await billing.buyPro();

    await returnToForeground();

    expect(screen.getByRole('button', UNLOCKED_SWITCHER)).toBeOnTheScreen();
  });

  it('is not revoked when the store does not know it', async () => {
    await launchApp({ backup: buildBackup(), isPro: true });

    await returnToForeground();
    await openSetting('Restore purchase');
    await openTab('Home');

    expect(screen.getByRole('button', UNLOCKED_SWITCHER)).toBeOnTheScreen();
  });

  it.each([
    ['alreadyOwned', 'Purchase restored'],
    ['succeed', 'Nothing to restore'],
    ['offline', 'Connect to the internet to restore your purchase'],
  ])(
    'Restore purchase with the outcome %s says "%s"',
    async (outcome, expectedTitle) => {
      const { billing } = await launchApp({ backup: buildBackup() });
      billing.outcome = outcome;

      await openSetting('Restore purchase');

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );
});

describe('a lock', () => {
  it.each([
    ['Home', 'Switch vehicle'],
    ['Records', 'Switch vehicle'],
    ['Analysis', 'Monthly reports'],
    ['Analysis', 'Annual report'],
    ['Analysis', 'Compare vehicles'],
  ])('on %s for "%s" opens Upgrade', async (tabName, title) => {
    await launchApp({ backup: buildBackup() });
    await openTab(tabName);

    await press(new RegExp(`^${title}.*needs Pro$`));

    expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
  });

  it('on an all-vehicle file opens Upgrade', async () => {
    await launchApp({ backup: buildBackup() });
    await openSetting(/^Back up/);

    await press(/^All vehicles.*needs Pro$/, 'radio');

    expect(screen.getByRole('button', { name: 'Buy' })).toBeOnTheScreen();
  });

  it('continues to the tapped item after a purchase', async () => {
    await launchApp({ backup: buildBackupOf(TWO_CHARGES) });
    await openTab('Analysis');
    await press(/^Annual report/);

    await press('Buy');
    await press('Continue');

    expect(
      screen.getByRole('heading', { name: 'Annual report' }),
    ).toBeOnTheScreen();
  });

  it('does not continue without a purchase', async () => {
    await launchApp({ backup: buildBackupOf(TWO_CHARGES) });
    await openTab('Analysis');
    await press(/^Annual report/);

    await press('Close');

    expect(screen.getByRole('heading', { name: 'Analysis' })).toBeOnTheScreen();
  });
});
