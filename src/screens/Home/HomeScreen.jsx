import { useSelector } from 'react-redux';
import { HeroScreen } from '../../components/layout/HeroScreen';
import {
  FloatingAddChargeButton,
  useFloatingButtonInset,
} from '../../components/ledger/AddChargeButton';
import { selectRecords } from '../../store/selectors';
import { FirstChargeCard } from './FirstChargeCard';
import { HomeFigures } from './HomeFigures';
import { RangeCard } from './RangeCard';
import { RecentCharges } from './RecentCharges';

export function HomeScreen() {
  const records = useSelector(selectRecords);
  const bottomInset = useFloatingButtonInset();
  return (
    <>
      <HeroScreen hero={<HomeFigures />} bottomInset={bottomInset}>
        {records.length === 0 && <FirstChargeCard />}
        <RangeCard records={records} />
        {records.length > 0 && <RecentCharges records={records} />}
      </HeroScreen>
      <FloatingAddChargeButton />
    </>
  );
}
