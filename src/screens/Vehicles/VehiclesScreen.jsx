import { useSelector } from 'react-redux';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { StackScreen } from '../../components/layout/StackScreen';
import { formatCount } from '../../domain/format';
import { useProGate } from '../../hooks/useProGate';
import { selectLedger } from '../../store/selectors';

function describeVehicle({ batteryKwh, note }, recordCount) {
  const facts = [
    formatCount(recordCount, 'charge'),
    batteryKwh !== null && `${batteryKwh} kWh`,
    note,
  ];
  return facts.filter(Boolean).join(' · ');
}

export function VehiclesScreen({ navigation }) {
  const { vehicles, recordsByVehicleId } = useSelector(selectLedger);
  const { isPro, runWithPro } = useProGate();
  return (
    <StackScreen title="Vehicles">
      <ListCard>
        {vehicles.map(vehicle => (
          <ListRow
            key={vehicle.id}
            icon="car-electric"
            title={vehicle.name}
            subtitle={describeVehicle(
              vehicle,
              recordsByVehicleId[vehicle.id].length,
            )}
            onPress={() =>
              navigation.navigate('Vehicle', { vehicleId: vehicle.id })
            }
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="plus"
          title="Add vehicle"
          subtitle="Each has its own charges and range"
          isLocked={!isPro}
          onPress={() => runWithPro(() => navigation.navigate('Vehicle'))}
        />
      </ListCard>
    </StackScreen>
  );
}
