import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '../../domain/format';
import { useProGate } from '../../hooks/useProGate';
import { useReportedTask } from '../../hooks/useReportedTask';
import { selectLedger, selectVehicle } from '../../store/selectors';
import { switchVehicle } from '../../store/thunks/vehicles';
import { Chip } from '../common/Chip';
import { Glyph } from '../common/Glyph';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { Typography } from '../common/Typography';

function VehicleOptions({ onSelect, onAdd }) {
  const { vehicles, settings, recordsByVehicleId } = useSelector(selectLedger);
  return (
    <ScrollView>
      {vehicles.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="car-electric"
          title={name}
          subtitle={formatCount(recordsByVehicleId[id].length, 'charge')}
          isChecked={id === settings.selectedVehicleId}
          onPress={() => onSelect(id)}
        />
      ))}
      <ListRow icon="plus" title="Add vehicle" onPress={onAdd} />
    </ScrollView>
  );
}

/** Shows the selected vehicle and, with Pro, lets the owner pick another. */
export function VehicleSwitcher({ isOnHero = false }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { isPro, runWithPro } = useProGate();
  const name = useSelector(state => selectVehicle(state)?.name);
  const [isOpen, setIsOpen] = useState(false);
  const switchTask = useReportedTask(vehicleId =>
    dispatch(switchVehicle(vehicleId)),
  );

  function handleSelect(vehicleId) {
    setIsOpen(false);
    switchTask.run(vehicleId);
  }

  function handleAdd() {
    setIsOpen(false);
    navigation.navigate('Vehicle');
  }

  const trailingIcon = isPro ? 'chevron-down' : 'lock';
  const buttonProps = {
    'aria-label': `Switch vehicle, ${name}${isPro ? '' : ', needs Pro'}`,
    onPress: () => runWithPro(() => setIsOpen(true)),
  };

  return (
    <>
      {isOnHero ? (
        <Touchable style={styles.heroButton} {...buttonProps}>
          <Row>
            <Glyph icon="car-electric" size={24} color="onHero" />
            <Typography variant="section" color="onHero" style={styles.name}>
              {name}
            </Typography>
            <Glyph icon={trailingIcon} size={17} color="onHeroSecondary" />
          </Row>
        </Touchable>
      ) : (
        <Chip
          isCompact
          icon="car-electric"
          label={name}
          trailingIcon={trailingIcon}
          {...buttonProps}
        />
      )}
      <Sheet
        isVisible={isOpen}
        title="Your vehicles"
        onDismiss={() => setIsOpen(false)}
      >
        <VehicleOptions onSelect={handleSelect} onAdd={handleAdd} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  heroButton: { flexShrink: 1 },
  name: { flexShrink: 1 },
});
