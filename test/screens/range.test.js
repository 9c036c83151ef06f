import { screen } from '@testing-library/react-native';
import demoBackup from '../../dev/demo-backup.json';
import {
  addCharge,
  advanceTime,
  deleteCharge,
  fill,
  getField,
  launchApp,
  openCharge,
  press,
  readFigure,
} from '../support/appDriver';
import { buildBackupOf } from '../support/builders';

const ONE_CYCLE = [
  { socAfter: 90 },
  { odometerKm: 1200, socBefore: 40, socAfter: 90 },
];

async function openCycles(overridesList) {
  await launchApp({ backup: buildBackupOf(overridesList) });
  await press(/Real range/);
}

describe('the range card', () => {
  it('says what is missing at stage 2', async () => {
    await launchApp({ backup: buildBackupOf(ONE_CYCLE) });

    expect(
      screen.getByRole('button', { name: /Real range/ }),
    ).toHaveTextContent(
      /2 more valid cycles.*1 of 3 cycles.*200 of 300 km.*50 of 100%/,
    );
  });

  it('shows the recent change with the disclaimer', async () => {
    await launchApp({ backup: demoBackup });

    expect(readFigure('Recent change')).toBe('−10.7%');
    expect(screen.getByText(/can't judge battery health/)).toBeOnTheScreen();
  });

  it('opens the latest charge when it lacks an after level', async () => {
    await launchApp({
      backup: buildBackupOf([{ socAfter: 90 }, { odometerKm: 1234 }]),
    });

    await press('Add battery % after your last charge');

    expect(getField('Odometer')).toHaveDisplayValue('1234');
  });
});

describe('the stage banner', () => {
  it('shows when a save raises the stage', async () => {
    await launchApp({ backup: buildBackupOf([{ socAfter: 90 }]) });

    await addCharge({
      Odometer: '1200',
      Energy: '30',
      Amount: '30',
      'Battery % before': '40',
    });

    expect(
      screen.getByText('Range reached Stage 2 · Preliminary'),
    ).toBeOnTheScreen();
  });

  it('shows when an edit lowers the stage', async () => {
    await launchApp({ backup: buildBackupOf(ONE_CYCLE) });

    await openCharge('Dec 2');
    await fill({ 'Battery % before': '' });
    await press('Save charge');

    expect(
      screen.getByText('Range is back to Stage 1 · Starting point'),
    ).toBeOnTheScreen();
  });

  it('shows when a deletion lowers the stage', async () => {
    await launchApp({ backup: buildBackupOf(ONE_CYCLE) });

    await deleteCharge('Dec 2');

    expect(
      screen.getByText('Range is back to Stage 1 · Starting point'),
    ).toBeOnTheScreen();
  });

  it('does not show when the stage stays', async () => {
    await launchApp({ backup: buildBackupOf(ONE_CYCLE) });

    await addCharge({ Odometer: '1300', Energy: '30', Amount: '30' });

    expect(screen.queryByText(/^Range (reached|is back)/)).toBeNull();
  });

  it('hides by itself', async () => {
    await launchApp({ backup: buildBackupOf(ONE_CYCLE) });
    await deleteCharge('Dec 2');

    await advanceTime(10_000);

    expect(screen.queryByText('Charge deleted')).toBeNull();
  });
});

describe('Driving cycles', () => {
  it('shows the range that a valid cycle implies', async () => {
    await openCycles(ONE_CYCLE);

    expect(
      screen.getByRole('button', { name: /200 km on 50%/ }),
    ).toHaveTextContent(/400 km range/);
  });

  it('says why a cycle did not count', async () => {
    await openCycles([{ socAfter: 90 }, {}]);

    expect(
      screen.getByText('The later charge has no battery % before.'),
    ).toBeOnTheScreen();
  });

  it('tells a nightly charger to skip a night', async () => {
    await openCycles(Array(4).fill({ socBefore: 77, socAfter: 80 }));

    expect(screen.getByText(/Skip a night or two/)).toBeOnTheScreen();
  });

  it('opens the earlier charge when that one lacks the level', async () => {
    await openCycles([{ odometerKm: 987 }, { socBefore: 40 }]);

    await press(/Didn't count/);

    expect(getField('Odometer')).toHaveDisplayValue('987');
  });

  it('explains cycles when there are none', async () => {
    await openCycles([]);

    expect(screen.getByText('No driving cycles yet')).toBeOnTheScreen();
  });
});
