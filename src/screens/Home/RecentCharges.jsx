import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { SectionTitle } from '../../components/common/Typography';
import { RecordRow } from '../../components/ledger/RecordRow';

const RECENT_COUNT = 3;

export function RecentCharges({ records }) {
  const navigation = useNavigation();
  return (
    <View style={styles.section}>
      <Row isSpread isWrapping>
        <SectionTitle>Recent charges</SectionTitle>
        <LinkButton
          label="See all"
          onPress={() => navigation.navigate('Records')}
        />
      </Row>
      <ListCard>
        {records
          .slice(-RECENT_COUNT)
          .reverse()
          .map((record, offset) => (
            <RecordRow
              key={record.id}
              record={record}
              previousRecord={records.at(-offset - 2)}
            />
          ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -6 },
});
