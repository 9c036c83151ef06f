import fc from 'fast-check';
import demoBackup from '../../dev/demo-backup.json';
import { formatBackup, parseBackup } from '../../src/domain/backup';
import { InvalidBackupError } from '../../src/domain/errors';
import { MAX_BACKUP_BYTES } from '../../src/domain/limits';
import { ledgerArbitrary } from '../support/arbitraries';
import {
  buildBackup,
  buildRecord,
  buildRecords,
  buildVehicle,
  VEHICLE_ID,
} from '../support/builders';

const parseContent = content => parseBackup(JSON.stringify(content));
const withRecord = overrides =>
  buildBackup({ records: [buildRecord(overrides)] });
const withVehicle = overrides =>
  buildBackup({ vehicles: [buildVehicle(overrides)] });

function reverseKeys(_, value) {
  const isObject = value?.constructor === Object;
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function formatRecords(records) {
  const { vehicles, settings } = buildBackup();
  const ledger = {
    vehicles,
    settings,
    recordsByVehicleId: { [VEHICLE_ID]: records },
  };
  return formatBackup(ledger, vehicles, new Date());
}

describe('formatBackup', () => {
  it('writes every record field so that parseBackup returns it', () => {
    fc.assert(
      fc.property(ledgerArbitrary, ({ records }) => {
        const decodedText = Buffer.from(formatRecords(records)).toString();

        expect(parseBackup(decodedText).records).toStrictEqual(records);
      }),
    );
  });

  it('refuses to write a file that is too large to restore', () => {
    const records = Array(40_000).fill(buildRecord({ note: '充'.repeat(500) }));

    expect(() => formatRecords(records)).toThrow(/over 50 MB/);
  });
});

describe('parseBackup accepts', () => {
  const indentedText = JSON.stringify(demoBackup, null, '\t');

  it.each([
    ['a BOM', `\uFEFF${indentedText}`],
    ['CRLF line ends', indentedText.replaceAll('\n', '\r\n')],
    ['no whitespace', JSON.stringify(demoBackup)],
    ['reordered keys', JSON.stringify(demoBackup, reverseKeys)],
  ])('the demo backup with %s', (_, text) => {
    const { vehicles, records, settings } = demoBackup;

    expect(parseBackup(text)).toMatchObject({ vehicles, records, settings });
  });

  it('records in any order', () => {
    const records = buildRecords([{}, {}, {}]);

    const backup = parseContent(buildBackup({ records: records.toReversed() }));

    expect(backup.recordsByVehicleId[VEHICLE_ID]).toEqual(records);
  });

  it('unknown keys, which it drops', () => {
    expect(parseContent(withRecord({ color: 'red' })).records).toEqual([
      buildRecord(),
    ]);
  });

  it('absent optional fields, which become null', () => {
    const content = withRecord({
      socBefore: undefined,
      socAfter: undefined,
      note: undefined,
    });

    expect(parseContent(content).records).toEqual([buildRecord()]);
  });

  it.each([
    '2026-12-01T08:30:00+08:00',
    '2026-12-01T08:30+0800',
    '2026-12-01 00:30:00.000Z',
  ])('the timestamp %s, which it stores as UTC', chargedAt => {
    const [record] = parseContent(withRecord({ chargedAt })).records;

    expect(record.chargedAt).toBe('2026-12-01T00:30:00.000Z');
  });

  it('extra decimals, which it rounds half up', () => {
    expect(parseContent(withRecord({ amount: 1.005 })).records[0].amount).toBe(
      1.01,
    );
  });

  it('an unknown selected vehicle, for which it selects the first', () => {
    const content = buildBackup({
      settings: { currency: '€', selectedVehicleId: 'gone' },
    });

    expect(parseContent(content).settings).toEqual({
      currency: '€',
      selectedVehicleId: VEHICLE_ID,
      schemaVersion: 1,
    });
  });

  it('an archived vehicle, which stays archived', () => {
    expect(
      parseContent(withVehicle({ archived: true })).vehicles[0].archived,
    ).toBe(true);
  });

  it('a name of 30 emoji', () => {
    const name = '🚗'.repeat(30);

    expect(parseContent(withVehicle({ name })).vehicles[0].name).toBe(name);
  });
});

describe('parseBackup refuses', () => {
  const backupText = JSON.stringify(buildBackup());

  it.each([
    ['an empty file', '', /empty/],
    ['a CSV file', 'vehicle,date\r\n', /isn't a JSON file/],
    ['a truncated file', backupText.slice(0, -5), /cut short/],
    [
      'Latin-1 bytes',
      Buffer.from(backupText, 'latin1').toString(),
      /isn't UTF-8/,
    ],
    ['UTF-16 bytes', Buffer.from('{}', 'utf16le').toString(), /isn't UTF-8/],
    ['more than 50 MB', ' '.repeat(MAX_BACKUP_BYTES + 1), /larger than 50 MB/],
  ])('%s', (_, text, expectedCause) => {
    expect(() => parseBackup(text)).toThrow(expectedCause);
  });

  it.each([
    ['JSON null', null, /wasn't made by Kilotally/],
    ['unrelated JSON', { hello: 'world' }, /wasn't made by Kilotally/],
    ['a newer version', buildBackup({ schemaVersion: 2 }), /Update the app/],
    ['an unknown version', buildBackup({ schemaVersion: 0 }), /format version/],
    ['no vehicle', buildBackup({ vehicles: [] }), /no vehicle/],
    [
      'no record list',
      buildBackup({ records: null }),
      /list of charges is missing/,
    ],
    [
      'too many records',
      buildBackup({ records: Array(100_001).fill(0) }),
      /more than 100,000/,
    ],
    [
      'too many vehicles',
      buildBackup({ vehicles: Array(101).fill(0) }),
      /more than 100 vehicles/,
    ],
    [
      'a null record',
      buildBackup({ records: [null] }),
      /In charge 1, the id is missing/,
    ],
    [
      'a vehicle id that is unsafe in a key',
      withVehicle({ id: 'a:b' }),
      /In vehicle 1, the id/,
    ],
    ['a blank name', withVehicle({ name: ' ' }), /the name is missing/],
    ['a long note', withRecord({ note: 'x'.repeat(501) }), /longer than 500/],
    ['a missing amount', withRecord({ amount: null }), /the amount is missing/],
    ['a number as text', withRecord({ amount: '50' }), /isn't a number/],
    [
      'energy above the limit',
      withRecord({ energyKwh: 301 }),
      /charge of Dec 1, 2026, the energy must be between/,
    ],
    [
      'a fractional battery level',
      withRecord({ socAfter: 80.5 }),
      /whole number/,
    ],
    [
      'falling battery levels',
      withRecord({ socBefore: 80, socAfter: 30 }),
      /higher than before/,
    ],
    [
      'equal battery levels',
      withRecord({ socBefore: 80, socAfter: 80 }),
      /higher than before/,
    ],
    [
      'February 30',
      withRecord({ chargedAt: '2026-02-30T00:00:00.000Z' }),
      /isn't a real date/,
    ],
    [
      'month 13',
      withRecord({ chargedAt: '2026-13-01T00:00:00.000Z' }),
      /isn't a real date/,
    ],
    [
      'a time without a zone',
      withRecord({ chargedAt: '2026-12-01T10:00:00' }),
      /with a time zone/,
    ],
    [
      'a long currency symbol',
      buildBackup({ settings: { currency: 'EUROS' } }),
      /longer than 4/,
    ],
    [
      'a repeated vehicle id',
      buildBackup({ vehicles: [buildVehicle(), buildVehicle()] }),
      /same id as another vehicle/,
    ],
    [
      'a repeated record id',
      buildBackup({ records: [buildRecord(), buildRecord()] }),
      /same id as another charge/,
    ],
    [
      'a record without its vehicle',
      withRecord({ vehicleId: 'gone' }),
      /isn't in the file/,
    ],
    [
      'a decreasing odometer',
      buildBackup({ records: buildRecords([{}, { odometerKm: 900 }]) }),
      /from 1,000 to 900 km at the charge of Dec 2, 2026/,
    ],
  ])('%s', (_, content, expectedCause) => {
    expect(() => parseContent(content)).toThrow(InvalidBackupError);
    expect(() => parseContent(content)).toThrow(expectedCause);
  });
});
