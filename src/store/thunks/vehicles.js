import { v4 as createUuid } from 'uuid';
import { UserFacingError } from '../../domain/errors';
import { withSettings, withVehicles } from '../../domain/ledger';
import { MAX_VEHICLE_COUNT } from '../../domain/limits';
import { writeManifest } from '../../services/ledgerStorage';
import { selectCanAddVehicle, selectLedger } from '../selectors';
import { cleanUpStorage, commitLedger } from './commitLedger';
import { assertPro } from './purchase';

/** Commits `update(ledger, state)`, a change that leaves the stored records as they are. */
const commitManifest = update =>
  commitLedger(async (state, storage) => {
    const ledger = update(selectLedger(state), state);
    await writeManifest(storage, ledger);
    return ledger;
  });

/** Adds and selects a vehicle with `fields`: `{ name, batteryKwh, note }`. */
export const addVehicle = fields =>
  commitManifest((ledger, state) => {
    if (!selectCanAddVehicle(state)) {
      throw new UserFacingError('A second vehicle needs Lifetime Pro.');
    }
    if (ledger.vehicles.length >= MAX_VEHICLE_COUNT) {
      throw new UserFacingError(
        `Kilotally holds up to ${MAX_VEHICLE_COUNT} vehicles.`,
      );
    }
    const vehicle = {
      id: createUuid(),
      ...fields,
      createdAt: new Date().toISOString(),
      archived: false,
    };
    return withSettings(withVehicles(ledger, [...ledger.vehicles, vehicle]), {
      selectedVehicleId: vehicle.id,
    });
  });

export const updateVehicle = (vehicleId, fields) =>
  commitManifest(ledger =>
    withVehicles(
      ledger,
      ledger.vehicles.map(vehicle =>
        vehicle.id === vehicleId ? { ...vehicle, ...fields } : vehicle,
      ),
    ),
  );

export const deleteVehicle = vehicleId => async dispatch => {
  await dispatch(
    commitManifest(ledger =>
      withVehicles(
        ledger,
        ledger.vehicles.filter(({ id }) => id !== vehicleId),
      ),
    ),
  );
  dispatch(cleanUpStorage());
};

export const switchVehicle = vehicleId =>
  commitManifest((ledger, state) => {
    assertPro(state);
    return withSettings(ledger, { selectedVehicleId: vehicleId });
  });

export const changeCurrency = currency =>
  commitManifest(ledger => withSettings(ledger, { currency }));
