import { fireEvent, screen, within } from '@testing-library/react-native';
import demoBackup from '../../dev/demo-backup.json';
import {
  advanceTime,
  launchApp,
  openTab,
  press,
  readFigure,
} from '../support/appDriver';
import {
  buildBackup,
  buildBackupOf,
  buildRecords,
  buildVehicle,
  TWO_CHARGES,
} from '../support/builders';

async function openProEntry(name, backup = demoBackup) {
  const services = await launchApp({ backup, isPro: true });
  await openTab('Analysis');
  await press(name);
  return services;
}

async function startSharing() {
  await press('Share');
  const image = screen.getByTestId('report-image', {
    includeHiddenElements: true,
  });
  fireEvent(image, 'layout');
  return image;
}

describe('a report', () => {
  it('opens on the latest finished period with its totals', async () => {
    await openProEntry('Annual report');

    expect(readFigure('Family SUV · 74 charges')).toBe('¥2,000.50');
    expect(readFigure('Distance')).toBe('16,836 km');
  });

  it('compares with the previous period', async () => {
    await openProEntry('Annual report');

    expect(screen.getByText('Compared with 2025')).toBeOnTheScreen();
    expect(screen.getByText('+25.3%')).toBeOnTheScreen();
  });

  it('says when the previous period has no charges', async () => {
    await openProEntry('Annual report');

    await press('Earlier');

    expect(
      screen.getByText('No charges in 2024 to compare with'),
    ).toBeOnTheScreen();
  });

  it('marks an unfinished period', async () => {
    await openProEntry('Monthly reports');

    await press('Later');

    expect(screen.getByText('January 2027 so far')).toBeOnTheScreen();
  });

  it("shows the range at a picked month's end", async () => {
    await openProEntry(
      'Monthly reports',
      buildBackupOf([
        { chargedAt: '2026-11-01T04:00:00.000Z', socAfter: 90 },
        {
          chargedAt: '2026-11-09T04:00:00.000Z',
          odometerKm: 1200,
          socBefore: 40,
          socAfter: 90,
        },
        { odometerKm: 1300, socBefore: 40 },
      ]),
    );

    await press(/^Period/);
    await press('November 2026', 'radio');

    expect(readFigure('Full charge')).toBe('400 km');
  });

  it('has an empty state without charges', async () => {
    await openProEntry('Monthly reports', buildBackup());

    expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
  });
});

describe('sharing a report', () => {
  it('opens the share sheet with the captured PNG', async () => {
    const { files } = await openProEntry('Annual report');

    await startSharing();
    await advanceTime();

    expect(files.shareFile).toHaveBeenCalledWith({
      name: 'kilotally-report-family-suv-2026.png',
      mimeType: 'image/png',
    });
  });

  it('draws the vehicle, period and mark, but no note', async () => {
    await openProEntry(
      'Monthly reports',
      buildBackupOf([{}, { note: 'Home address' }], { note: 'Plate number' }),
    );

    const image = await startSharing();

    const hiddenOptions = { includeHiddenElements: true };
    for (const expectedText of [/My car/, 'December 2026', 'Kilotally']) {
      expect(
        within(image).getByText(expectedText, hiddenOptions),
      ).toBeOnTheScreen();
    }
    expect(
      within(image).queryByText(/Home address|Plate number/, hiddenOptions),
    ).toBeNull();
    await advanceTime();
  });

  it('reports a failed capture', async () => {
    const { imageCapture } = await openProEntry('Annual report');
    imageCapture.capturePng.mockRejectedValueOnce(new Error('Out of memory'));

    await startSharing();
    await advanceTime();

    expect(screen.getByText("Couldn't share the image")).toBeOnTheScreen();
  });
});

describe('comparing vehicles', () => {
  const buildFleet = names =>
    buildBackup({
      vehicles: names.map(name => buildVehicle({ id: name, name })),
      records: buildRecords(TWO_CHARGES, names[0]),
    });

  it("shows each vehicle's figures for a year", async () => {
    await openProEntry('Compare vehicles');

    expect(readFigure('Cost per 100 km, Family SUV')).toBe('¥11.88');
    expect(readFigure('Cost per 100 km, City hatch')).toBe('¥9.17');
  });

  it('shows the lifetime range for all time', async () => {
    await openProEntry('Compare vehicles');

    await press('All time', 'radio');

    expect(readFigure('Full-charge range, City hatch · Trusted')).toBe(
      '299 km',
    );
  });

  it('says when a vehicle has no charges in the period', async () => {
    await openProEntry('Compare vehicles', buildFleet(['A', 'B']));

    await press('Month', 'radio');

    expect(readFigure('Distance, B')).toBe('No charges');
  });

  it('allows at most four', async () => {
    await openProEntry(
      'Compare vehicles',
      buildFleet(['A', 'B', 'C', 'D', 'E']),
    );

    expect(screen.getByRole('checkbox', { name: 'E' })).toBeDisabled();
  });

  it('needs at least two', async () => {
    await openProEntry('Compare vehicles');

    await press('City hatch', 'checkbox');

    expect(screen.getByText('Pick at least two vehicles')).toBeOnTheScreen();
  });

  it('offers to add a vehicle when there is only one', async () => {
    await openProEntry('Compare vehicles', buildBackup());

    expect(
      screen.getByRole('button', { name: 'Add vehicle' }),
    ).toBeOnTheScreen();
  });
});
