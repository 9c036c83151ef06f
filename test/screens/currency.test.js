import { screen } from '@testing-library/react-native';
import {
  fill,
  launchApp,
  openSetting,
  openTab,
  press,
  readFigure,
  restartApp,
} from '../support/appDriver';
import { buildBackupOf, TWO_CHARGES } from '../support/builders';

async function openCurrency() {
  await launchApp({ backup: buildBackupOf(TWO_CHARGES) });
  await openSetting(/^Currency symbol/);
}

describe('the currency symbol', () => {
  it('changes without converting amounts', async () => {
    await openCurrency();

    await press('€', 'radio');
    await press('Save symbol');
    await openTab('Home');

    expect(readFigure('Cumulative cost')).toBe('€110');
  });

  it('can be a typed one, which survives a restart', async () => {
    await openCurrency();
    await fill({ 'Or type your own': '฿' });
    await press('Save symbol');

    await restartApp();

    expect(readFigure('Cumulative cost')).toBe('฿110');
  });

  it('is at most four characters', async () => {
    await openCurrency();

    await fill({ 'Or type your own': 'EUROS' });
    await press('Save symbol');

    expect(screen.getByText('Use at most 4 characters')).toBeOnTheScreen();
  });
});
