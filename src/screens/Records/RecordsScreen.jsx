import { bisector } from 'd3-array';
import { useSelector } from 'react-redux';
import { ListCardSegment } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { NewestFirstList } from '../../components/layout/NewestFirstList';
import { TabScreen } from '../../components/layout/TabScreen';
import {
  AddChargeButton,
  FloatingAddChargeButton,
  useFloatingButtonInset,
} from '../../components/ledger/AddChargeButton';
import { RecordRow } from '../../components/ledger/RecordRow';
import { VehicleSwitcher } from '../../components/ledger/VehicleSwitcher';
import {
  selectPeriods,
  selectRecords,
  selectSelectedVehicleId,
} from '../../store/selectors';
import { MonthHeader } from './MonthHeader';

const endIndexBisector = bisector(month => month.endIndex);

export function RecordsScreen() {
  const vehicleId = useSelector(selectSelectedVehicleId);
  const records = useSelector(selectRecords);
  const months = useSelector(state => selectPeriods(state, 'month'));
  const bottomInset = useFloatingButtonInset();

  function renderRow(record, index) {
    const month = months[endIndexBisector.right(months, index)];
    const isNewestOfMonth = index === month.endIndex - 1;
    return (
      <>
        {isNewestOfMonth && <MonthHeader month={month} />}
        <ListCardSegment
          isFirst={isNewestOfMonth}
          isLast={index === month.startIndex}
        >
          <RecordRow record={record} previousRecord={records[index - 1]} />
        </ListCardSegment>
      </>
    );
  }

  return (
    <TabScreen title="Records" accessory={<VehicleSwitcher />} hasOwnList>
      <NewestFirstList
        key={vehicleId}
        items={records}
        getKey={record => record.id}
        renderRow={renderRow}
        bottomInset={bottomInset}
        emptyState={
          <EmptyState
            icon="ev-station"
            title="No charges yet"
            message="Every charge you log shows up here, month by month."
          >
            <AddChargeButton />
          </EmptyState>
        }
      />
      {records.length > 0 && <FloatingAddChargeButton />}
    </TabScreen>
  );
}
