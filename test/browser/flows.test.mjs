import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { startPreviewBrowser } from './previewBrowser.mjs';

const demoBackup = JSON.parse(
  await readFile(new URL('../../dev/demo-backup.json', import.meta.url)),
);

let previewBrowser;

before(async () => {
  previewBrowser = await startPreviewBrowser();
});

after(() => previewBrowser.close());

async function openPhone(context, options) {
  const phone = await previewBrowser.openPhone(options);
  context.after(async () => {
    await phone.close();
    assert.deepEqual(phone.pageErrors, []);
  });
  return phone;
}

function readCostPer100Km(phone) {
  return phone.page.getByLabel(/^Cost per 100 km: /).getAttribute('aria-label');
}

async function readDownload(download) {
  return readFile(await download.path());
}

test('charges survive a reload', async context => {
  const phone = await openPhone(context);
  await phone.addVehicle('My car');
  await phone.addCharge({ Odometer: '1000', Energy: '40', Amount: '50' });
  await phone.addCharge({ Odometer: '1300', Energy: '45', Amount: '60' });

  await phone.page.reload();

  assert.equal(await readCostPer100Km(phone), 'Cost per 100 km: ¥20.00');
});

test('a repeat charge takes two typed numbers and three taps', async context => {
  const phone = await openPhone(context, { backup: demoBackup });

  await phone.press('Add charge');
  await phone.typeIntoFocusedField('Odometer', '34102');
  await phone.page.keyboard.press('Enter');
  await phone.typeIntoFocusedField('Energy', '38.4');
  await phone.press('¥0.58/kWh', 'radio');
  await phone.press('Save charge');

  await phone.waitForText('133 charges');
  assert.equal(await readCostPer100Km(phone), 'Cost per 100 km: ¥11.29');
});

test('a downloaded backup restores on a fresh install', async context => {
  const oldPhone = await openPhone(context, { backup: demoBackup });
  await oldPhone.openTab('Settings');
  await oldPhone.press(/^Back up/);
  const backupBytes = await readDownload(
    await oldPhone.download('Save to files'),
  );

  const newPhone = await openPhone(context);
  await newPhone.press('Restore from a backup');
  await newPhone.chooseBackupFile(backupBytes);
  await newPhone.press('Replace all data');

  assert.equal(await readCostPer100Km(newPhone), 'Cost per 100 km: ¥11.30');
});

test('a shared report is a long PNG', async context => {
  const phone = await openPhone(context, { backup: demoBackup, isPro: true });
  await phone.openTab('Analysis');
  await phone.press('Annual report');

  const png = await readDownload(await phone.download('Share'));

  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  assert.equal(png.toString('latin1', 1, 4), 'PNG');
  assert.ok(
    height > 2.5 * width,
    `Expected a long image, got ${width}x${height}`,
  );
});

test('Records mounts a bounded number of rows for 50,000 charges', async context => {
  const [firstRecord] = demoBackup.records;
  const records = Array.from({ length: 50_000 }, (_, index) => ({
    ...firstRecord,
    id: `record-${index}`,
    chargedAt: new Date(Date.UTC(2015, 0, 1, 2 * index)).toISOString(),
    odometerKm: index * 20,
  }));
  const phone = await openPhone(context, {
    backup: { ...demoBackup, records },
  });
  const rows = phone.page.getByRole('button', { name: /^Charge of/ });

  await phone.openTab('Records');
  await rows.nth(15).waitFor();
  await phone.page.clock.runFor(5000);

  const rowCount = await rows.count();
  assert.ok(rowCount < 100, `Expected fewer than 100 rows, got ${rowCount}`);
});
