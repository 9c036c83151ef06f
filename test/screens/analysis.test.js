import { fireEvent, screen, within } from '@testing-library/react-native';
import demoBackup from '../../dev/demo-backup.json';
import {
  advanceTime,
  launchApp,
  openTab,
  press,
  readFigure,
  returnToForeground,
  setWindow,
} from '../support/appDriver';
import { buildBackupOf } from '../support/builders';

const JANUARY_CHARGES = [
  { chargedAt: '2027-01-02T04:00:00.000Z' },
  { chargedAt: '2027-01-05T04:00:00.000Z' },
];

async function openAnalysis(backup) {
  await launchApp({ backup });
  await openTab('Analysis');
}

function getChart(title) {
  return screen.getByRole('adjustable', {
    name: new RegExp(`^${title} chart`),
  });
}

async function touchPeriod(title, periodKey) {
  fireEvent.press(
    within(getChart(title)).getByTestId(`slot-${periodKey}`, {
      includeHiddenElements: true,
    }),
  );
  await advanceTime();
}

function getTableRows() {
  return screen.getAllByLabelText(/: Cost .*, Energy /);
}

describe('Analysis', () => {
  it('needs two charges', async () => {
    await openAnalysis(buildBackupOf([{}]));

    expect(
      screen.getByText('Need at least two charges to compute distance.'),
    ).toBeOnTheScreen();
  });
});

describe('the latest complete month', () => {
  it('is the last ended month with charges', async () => {
    await openAnalysis(demoBackup);

    expect(
      screen.getByRole('heading', { name: 'December 2026' }),
    ).toBeOnTheScreen();
    expect(readFigure('Per 100 km')).toBe('¥17.38');
  });

  it('is absent during the first month', async () => {
    await openAnalysis(buildBackupOf(JANUARY_CHARGES));

    expect(screen.getByText('No complete month yet')).toBeOnTheScreen();
  });

  it('moves on when the app returns in a new month', async () => {
    await openAnalysis(buildBackupOf(JANUARY_CHARGES));
    jest.setSystemTime(new Date('2027-02-01T00:00:00+08:00'));

    await returnToForeground();

    expect(
      screen.getByRole('heading', { name: 'January 2027' }),
    ).toBeOnTheScreen();
  });
});

describe('the table', () => {
  it('shows the five figures of each year', async () => {
    await openAnalysis(demoBackup);

    await press('Year', 'radio');

    expect(getTableRows()[1]).toHaveTextContent(
      ['2026', '¥2,000.50', '2,678.9', '16,836', '¥11.88', '15.9'].join(''),
    );
  });

  it('marks the current quarter as unfinished', async () => {
    await openAnalysis(demoBackup);

    await press('Quarter', 'radio');

    expect(getTableRows()[0]).toHaveTextContent(/^Q1 ’27so far/);
  });

  it('starts with twelve rows and shows earlier ones on request', async () => {
    await openAnalysis(demoBackup);
    expect(getTableRows()).toHaveLength(12);

    await press('Show earlier');

    expect(getTableRows()).toHaveLength(23);
  });

  it('has a footnote for a period with a starting point', async () => {
    await openAnalysis(buildBackupOf(JANUARY_CHARGES));

    expect(screen.getByText(/^\* Your first charge/)).toBeOnTheScreen();
  });

  it('keeps its columns on a 320 pt phone', async () => {
    setWindow({ width: 320 });

    await openAnalysis(demoBackup);

    expect(getTableRows()[1]).toHaveTextContent(/^Dec ’26¥240.80/);
  });

  it('stacks its figures under 200% system text', async () => {
    setWindow({ fontScale: 2 });

    await openAnalysis(demoBackup);

    expect(getTableRows()[1]).toHaveTextContent(/¥17.38 · 17.6 kWh per 100 km/);
  });
});

describe('the charts', () => {
  it('read out a touched period on every chart', async () => {
    await openAnalysis(demoBackup);

    await touchPeriod('Cost per 100 km', '2026-11');

    expect(getChart('Cost per 100 km')).toHaveAccessibilityValue({
      text: 'Nov 2026: ¥12.33',
    });
    expect(getChart('Monthly cost')).toHaveAccessibilityValue({
      text: 'Nov 2026: ¥174.25',
    });
  });

  it('step through periods with a screen reader', async () => {
    await openAnalysis(demoBackup);

    fireEvent(getChart('Energy per 100 km'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(getChart('Energy per 100 km')).toHaveAccessibilityValue({
      text: 'Dec 2026: 17.6 kWh',
    });
  });

  it('keep a slot for a month without charges', async () => {
    await openAnalysis(
      buildBackupOf([{ chargedAt: '2026-10-02T04:00:00.000Z' }, {}]),
    );

    await touchPeriod('Monthly cost', '2026-11');

    expect(getChart('Monthly cost')).toHaveAccessibilityValue({
      text: 'Nov 2026: No charges',
    });
  });

  it('switch the bars to distance', async () => {
    await openAnalysis(demoBackup);

    await press('km', 'radio');

    expect(getChart('Monthly distance')).toHaveAccessibilityValue({
      text: 'Jan 2027 so far: 469 km',
    });
  });

  it('page back through earlier periods', async () => {
    await openAnalysis(demoBackup);

    await press('Earlier');

    expect(screen.getByText('Mar 2025 – Jan 2026')).toBeOnTheScreen();
  });
});
