import Papa from 'papaparse';
import { formatRecordsCsv, formatSummaryCsv } from '../../src/domain/csv';
import {
  buildRecord,
  buildRecords,
  buildVehicle,
  VEHICLE_ID,
} from '../support/builders';

function exportAndParseRow(vehicleOverrides, recordOverrides) {
  const text = formatRecordsCsv(
    [buildVehicle(vehicleOverrides)],
    [buildRecord(recordOverrides)],
  );
  return Papa.parse(text, { header: true, newline: '\r\n' }).data[0];
}

describe('formatRecordsCsv', () => {
  it('writes a BOM, the header, local times, plain numbers and CRLF', () => {
    const record = buildRecord({
      chargedAt: '2026-12-31T17:05:59.000Z',
      odometerKm: 33866.8,
      amount: 0,
      socBefore: 0,
    });

    expect(formatRecordsCsv([buildVehicle()], [record])).toBe(
      '\uFEFFvehicle,date,odometer_km,energy_kwh,amount,soc_before,soc_after,note\r\n' +
        'My car,2027-01-01 01:05,33866.8,40,0,0,,\r\n',
    );
  });

  it('lists the oldest charge first', () => {
    const records = buildRecords([
      { note: 'older' },
      { note: 'newer' },
    ]).toReversed();

    expect(formatRecordsCsv([buildVehicle()], records)).toMatch(
      /older[^]*newer/,
    );
  });

  it('keeps commas, quotes, line breaks and Chinese text in a note', () => {
    const note = '商场, "B2"\n🔋';

    expect(exportAndParseRow({}, { note }).note).toBe(note);
  });

  it.each([
    '=1+1',
    '+1',
    '-1',
    '@SUM(A1)',
    '\tx',
    '\rx',
    ' =1+1',
    '=1+1\nmore text',
  ])('escapes the note %j as text', note => {
    expect(exportAndParseRow({}, { note }).note).toBe(`'${note}`);
  });

  it('escapes a vehicle name that starts a formula', () => {
    expect(exportAndParseRow({ name: '=A1' }, {}).vehicle).toBe("'=A1");
  });
});

describe('formatSummaryCsv', () => {
  it('writes one row per vehicle with blanks for unknown figures', () => {
    const vehicles = [
      buildVehicle(),
      buildVehicle({ id: 'empty', name: 'New car' }),
    ];
    const records = buildRecords([
      { socAfter: 90 },
      { odometerKm: 1200, socBefore: 40 },
    ]);

    const lines = formatSummaryCsv(vehicles, {
      [VEHICLE_ID]: records,
      empty: [],
    }).split('\r\n');

    expect(lines.slice(1)).toEqual([
      'My car,2,200,80,100,25,20,400,280,2',
      'New car,0,0,0,0,,,,,1',
      '',
    ]);
  });
});
