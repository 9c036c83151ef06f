import { readFileSync } from 'node:fs';

export const demo = JSON.parse(
  readFileSync(new URL('../../dev/demo-backup.json', import.meta.url)),
);

const [vehicle] = demo.vehicles;
const demoRecords = demo.records.filter(
  record => record.vehicleId === vehicle.id,
);

function withRecords(records, vehicleOverrides) {
  return { ...demo, vehicles: [{ ...vehicle, ...vehicleOverrides }], records };
}

function mapRecords(records, getOverrides) {
  return records.map((record, index) => ({
    ...record,
    ...getOverrides(record, index),
  }));
}

export const oneVehicle = withRecords(demoRecords);
export const noRecords = withRecords([], { name: 'My car' });
export const oneRecord = withRecords(demoRecords.slice(-2, -1));
export const twoRecords = withRecords(demoRecords.slice(0, 2));
export const currentMonthOnly = withRecords(demoRecords.slice(-2));
export const monthGaps = withRecords(
  demoRecords.filter(({ chargedAt }) =>
    /^2026-(02|03|06|09|10|12)/.test(chargedAt),
  ),
);
export const freeCharges = withRecords(
  mapRecords(demoRecords.slice(-25), () => ({ amount: 0 })),
);
export const nightlyCharges = withRecords(
  mapRecords(demoRecords.slice(-6), (_, index) => ({
    odometerKm: 1000 + 14 * index,
    socBefore: 77,
    socAfter: 80,
  })),
);

export const longValues = {
  ...withRecords(
    mapRecords(demoRecords, ({ amount }) => ({
      amount: Math.min(amount * 250, 9999.99),
      note: '高速公路服务区快充，排队二十分钟 🔋',
    })),
    { name: 'Volkswagen ID. Buzz Pro Longer' },
  ),
  settings: { ...demo.settings, currency: 'HK$' },
};

export const fiveVehicles = {
  ...demo,
  vehicles: [
    ...demo.vehicles,
    ...['Work van', 'Roadster', 'Camper'].map((name, index) => ({
      ...vehicle,
      id: `extra-${index}`,
      name,
    })),
  ],
  records: [
    ...demo.records,
    ...mapRecords(demoRecords.slice(-40), ({ id, amount }) => ({
      id: `van-${id}`,
      vehicleId: 'extra-0',
      amount: amount * 1.4,
    })),
  ],
};
