import { formatCount } from '../../domain/format';
import { countRecords } from '../../domain/records';

export const EXPORT_PURPOSES = {
  csv: {
    title: 'Export CSV',
    icon: 'file-delimited-outline',
    headline: 'Your charges in a spreadsheet',
    explanation:
      "Opens in Excel, Numbers or Google Sheets. A CSV can't be restored, so back up too.",
  },
  backup: {
    title: 'Back up',
    icon: 'content-save-outline',
    headline: 'Keep a copy off this phone',
    explanation:
      'Your charges exist only here. A backup brings them to a new phone.',
  },
};

/** Returns the files on offer for `purpose`: the selected vehicle's, then the all-vehicle ones. */
export function listExportOptions(
  purpose,
  { vehicles, recordsByVehicleId },
  selectedVehicle,
) {
  const kind = purpose === 'csv' ? 'charges' : 'backup';
  const describeCharges = scope =>
    formatCount(countRecords(scope, recordsByVehicleId), 'charge');
  const options = [
    {
      icon: 'car-electric',
      title: selectedVehicle.name,
      subtitle: describeCharges([selectedVehicle]),
      request: { kind, includesAllVehicles: false },
    },
    {
      icon: 'car-multiple',
      title: 'All vehicles',
      subtitle: `${formatCount(vehicles.length, 'vehicle')} · ${describeCharges(vehicles)}`,
      request: { kind, includesAllVehicles: true },
    },
  ];
  const summaryOption = {
    icon: 'table',
    title: 'Vehicle summary',
    subtitle: 'One row per vehicle',
    request: { kind: 'summary', includesAllVehicles: true },
  };
  return purpose === 'csv' ? [...options, summaryOption] : options;
}
