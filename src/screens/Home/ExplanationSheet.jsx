import { ScrollView } from 'react-native';
import { InfoRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';

const TOPICS = [
  {
    icon: 'cash',
    title: 'Cost and energy per 100 km',
    subtitle:
      'Everything you paid and charged after your first charge, divided by the distance driven since it.',
  },
  {
    icon: 'flag-checkered',
    title: 'Starting points',
    subtitle:
      "Your first charge only sets the starting point, and so does one that follows a charge you didn't log. Both still count in the cumulative cost.",
  },
  {
    icon: 'ev-station',
    title: 'Charging losses count',
    subtitle:
      "Energy is what the charger or your bill shows. You pay for the losses too, so the figure is usually higher than the car's own.",
  },
  {
    icon: 'battery-charging-70',
    title: 'Real range',
    subtitle:
      'The distance between charges, divided by the battery % it used, scaled to a full battery.',
  },
];

export function ExplanationSheet({ isVisible, onDismiss }) {
  return (
    <Sheet
      isVisible={isVisible}
      title="How the figures work"
      onDismiss={onDismiss}
    >
      <ScrollView>
        {TOPICS.map(topic => (
          <InfoRow key={topic.title} {...topic} />
        ))}
      </ScrollView>
    </Sheet>
  );
}
