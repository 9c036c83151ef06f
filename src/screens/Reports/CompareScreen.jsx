import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { Row } from '../../components/common/Row';
import { Caption } from '../../components/common/Typography';
import { StackScreen } from '../../components/layout/StackScreen';
import { selectVehicles } from '../../store/selectors';
import { VehicleComparison } from './VehicleComparison';

const MIN_COMPARED_COUNT = 2;
const MAX_COMPARED_COUNT = 4;

function VehicleSelection({ vehicles }) {
  const [selectedIds, setSelectedIds] = useState(() =>
    vehicles.slice(0, MAX_COMPARED_COUNT).map(({ id }) => id),
  );
  const isFull = selectedIds.length === MAX_COMPARED_COUNT;

  function toggleVehicle(vehicleId) {
    setSelectedIds(ids =>
      ids.includes(vehicleId)
        ? ids.filter(id => id !== vehicleId)
        : [...ids, vehicleId],
    );
  }

  return (
    <>
      <Row rowGap={8} isWrapping>
        {vehicles.map(({ id, name }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              aria-checked={isSelected}
              isDisabled={isFull && !isSelected}
              isSelected={isSelected}
              icon={isSelected ? 'check' : 'plus'}
              label={name}
              onPress={() => toggleVehicle(id)}
            />
          );
        })}
      </Row>
      {isFull && vehicles.length > MAX_COMPARED_COUNT && (
        <Caption>Up to four at a time. Untick one to pick another.</Caption>
      )}
      {selectedIds.length < MIN_COMPARED_COUNT ? (
        <EmptyState
          icon="compare-horizontal"
          title="Pick at least two vehicles"
          message="Tap their names above."
        />
      ) : (
        <VehicleComparison
          vehicles={vehicles.filter(({ id }) => selectedIds.includes(id))}
        />
      )}
    </>
  );
}

export function CompareScreen({ navigation }) {
  const vehicles = useSelector(selectVehicles);
  return (
    <StackScreen title="Compare vehicles">
      {vehicles.length < MIN_COMPARED_COUNT ? (
        <EmptyState
          icon="car-multiple"
          title="Add a second vehicle to compare"
          message="See cost, energy and range side by side, for up to four."
        >
          <Button
            icon="plus"
            label="Add vehicle"
            onPress={() => navigation.navigate('Vehicle')}
          />
        </EmptyState>
      ) : (
        <VehicleSelection vehicles={vehicles} />
      )}
    </StackScreen>
  );
}
