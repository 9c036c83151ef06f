import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { version as appVersion } from '../../../package.json';
import { ListCard } from '../../components/common/Card';
import { Glyph } from '../../components/common/Glyph';
import { ListRow } from '../../components/common/ListRow';
import { Fill, Row } from '../../components/common/Row';
import { Caption, Footnote } from '../../components/common/Typography';
import { TabScreen } from '../../components/layout/TabScreen';
import { SPACING } from '../../config/tokens';
import { formatCount } from '../../domain/format';
import { useRestorePurchase } from '../../hooks/useRestorePurchase';
import { selectCurrency, selectVehicles } from '../../store/selectors';
import { ProCard } from './ProCard';

export function SettingsScreen({ navigation }) {
  const vehicles = useSelector(selectVehicles);
  const currency = useSelector(selectCurrency);
  const restorePurchaseTask = useRestorePurchase();

  return (
    <TabScreen title="Settings">
      <ProCard onPress={() => navigation.navigate('Upgrade')} />
      <ListCard>
        <ListRow
          icon="car-electric"
          title="Vehicles"
          subtitle={
            vehicles.length === 1
              ? vehicles[0].name
              : formatCount(vehicles.length, 'vehicle')
          }
          onPress={() => navigation.navigate('Vehicles')}
        />
        <ListRow
          icon="cash"
          title="Currency symbol"
          subtitle={currency}
          onPress={() => navigation.navigate('Currency')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="file-delimited-outline"
          title="Export CSV"
          subtitle="For spreadsheets"
          onPress={() => navigation.navigate('Export', { purpose: 'csv' })}
        />
        <ListRow
          icon="content-save-outline"
          title="Back up"
          subtitle="Keep a copy, or move to a new phone"
          onPress={() => navigation.navigate('Export', { purpose: 'backup' })}
        />
        <ListRow
          icon="backup-restore"
          title="Restore from a backup"
          onPress={() => navigation.navigate('Restore')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="receipt-text-check-outline"
          title="Restore purchase"
          isBusy={restorePurchaseTask.isRunning}
          onPress={restorePurchaseTask.run}
        />
      </ListCard>
      <Row gap={SPACING.gap} style={styles.privacy}>
        <Glyph icon="shield-check" color="textSecondary" />
        <Fill>
          <Caption>
            All data stays on this phone. Nothing is uploaded and nothing is
            collected.
          </Caption>
        </Fill>
      </Row>
      <Footnote style={styles.version}>Kilotally {appVersion}</Footnote>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  privacy: { paddingHorizontal: 6 },
  version: { textAlign: 'center' },
});
