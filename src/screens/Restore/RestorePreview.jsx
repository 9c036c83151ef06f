import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { InfoRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Caption, SectionTitle } from '../../components/common/Typography';
import { formatDate } from '../../domain/dates';
import { formatCount } from '../../domain/format';
import { useRestorePurchase } from '../../hooks/useRestorePurchase';
import {
  selectIsPro,
  selectLedger,
  selectLedgerStatus,
} from '../../store/selectors';
import { listRestorableVehicles } from '../../store/thunks/restore';

function VehicleRow({ vehicle, records, children }) {
  const count = formatCount(records.length, 'charge');
  const subtitle =
    records.length === 0
      ? count
      : `${count} · latest ${formatDate(records.at(-1).chargedAt)}`;
  return (
    <InfoRow icon="car-electric" title={vehicle.name} subtitle={subtitle}>
      {children}
    </InfoRow>
  );
}

function FreeTierWarning({ keptVehicle }) {
  const navigation = useNavigation();
  const restorePurchaseTask = useRestorePurchase();
  return (
    <View style={styles.warning}>
      <Notice
        tone="warning"
        title={`Only ${keptVehicle.name} will be restored`}
        message="The free version holds one vehicle. With Lifetime Pro you get them all back."
      />
      <Button
        variant="tonal"
        icon="crown"
        label="Upgrade"
        onPress={() => navigation.navigate('Upgrade')}
      />
      <Button
        variant="text"
        label="Restore purchase"
        isBusy={restorePurchaseTask.isRunning}
        onPress={restorePurchaseTask.run}
      />
    </View>
  );
}

function CurrentData() {
  const { vehicles, recordsByVehicleId } = useSelector(selectLedger);
  const isUnreadable = useSelector(selectLedgerStatus) === 'unreadable';
  return (
    <ListCard>
      {isUnreadable && (
        <InfoRow
          icon="database-alert-outline"
          title="The data that couldn't be opened"
        />
      )}
      {!isUnreadable && vehicles.length === 0 && (
        <InfoRow
          icon="check"
          title="Nothing"
          subtitle="This phone has no charges yet"
        />
      )}
      {vehicles.map(vehicle => (
        <VehicleRow
          key={vehicle.id}
          vehicle={vehicle}
          records={recordsByVehicleId[vehicle.id]}
        />
      ))}
    </ListCard>
  );
}

export function RestorePreview({ fileName, backup }) {
  const keptVehicles = listRestorableVehicles(backup, useSelector(selectIsPro));
  const fileFacts = [
    fileName,
    backup.exportedAt && `made ${formatDate(backup.exportedAt)}`,
  ];
  return (
    <>
      <View>
        <SectionTitle>In this backup</SectionTitle>
        <Caption>{fileFacts.filter(Boolean).join(' · ')}</Caption>
      </View>
      <ListCard>
        {backup.vehicles.map(vehicle => (
          <VehicleRow
            key={vehicle.id}
            vehicle={vehicle}
            records={backup.recordsByVehicleId[vehicle.id]}
          >
            {!keptVehicles.includes(vehicle) && (
              <Badge icon="lock" label="Pro" />
            )}
          </VehicleRow>
        ))}
      </ListCard>
      {keptVehicles.length < backup.vehicles.length && (
        <FreeTierWarning keptVehicle={keptVehicles[0]} />
      )}
      <SectionTitle style={styles.laterTitle}>
        Will be deleted from this phone
      </SectionTitle>
      <CurrentData />
    </>
  );
}

const styles = StyleSheet.create({
  warning: { gap: 8, marginBottom: -8 },
  laterTitle: { marginTop: 6 },
});
