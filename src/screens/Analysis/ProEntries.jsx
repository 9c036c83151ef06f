import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { useProGate } from '../../hooks/useProGate';

const ENTRIES = [
  {
    icon: 'calendar-month',
    title: 'Monthly reports',
    routeName: 'Report',
    params: { unit: 'month' },
  },
  {
    icon: 'calendar-star',
    title: 'Annual report',
    routeName: 'Report',
    params: { unit: 'year' },
  },
  {
    icon: 'compare-horizontal',
    title: 'Compare vehicles',
    routeName: 'Compare',
  },
];

export function ProEntries() {
  const navigation = useNavigation();
  const { isPro, runWithPro } = useProGate();
  return (
    <ListCard>
      {ENTRIES.map(({ icon, title, routeName, params }) => (
        <ListRow
          key={title}
          icon={icon}
          title={title}
          isLocked={!isPro}
          onPress={() =>
            runWithPro(() => navigation.navigate(routeName, params))
          }
        />
      ))}
    </ListCard>
  );
}
