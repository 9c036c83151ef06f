import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/Button';
import { IconTile } from '../../components/common/IconTile';
import { InfoRow } from '../../components/common/ListRow';
import { Typography } from '../../components/common/Typography';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { PurchaseActions } from './PurchaseActions';

const FEATURES = [
  {
    icon: 'car-multiple',
    title: 'Multiple vehicles',
    subtitle: 'A ledger for every car you charge',
  },
  {
    icon: 'compare-horizontal',
    title: 'Vehicle comparison',
    subtitle: 'Up to four, side by side',
  },
  {
    icon: 'calendar-month',
    title: 'Monthly and annual reports',
    subtitle: 'Every period in your history',
  },
  {
    icon: 'image-outline',
    title: 'Share as a long image',
    subtitle: 'Drawn on your phone',
  },
  {
    icon: 'database-export-outline',
    title: 'All-vehicle CSV and backup',
    subtitle: 'Everything in one file',
  },
];

export function UpgradeScreen({ navigation }) {
  return (
    <HeroScreen
      hero={
        <>
          <IconButton
            icon="close"
            label="Close"
            color="onHero"
            onPress={navigation.goBack}
            style={styles.close}
          />
          <IconTile icon="crown" size={52} isAccent />
          <View style={styles.titles}>
            <Typography
              variant="display"
              color="onHero"
              role="heading"
              maxFontSizeMultiplier={1.4}
            >
              Lifetime Pro
            </Typography>
            <Typography color="onHeroSecondary">
              Pay once and keep it. No subscription, no ads.
            </Typography>
          </View>
        </>
      }
      footer={<PurchaseActions onContinue={navigation.goBack} />}
    >
      <View style={styles.features}>
        {FEATURES.map(feature => (
          <InfoRow key={feature.title} {...feature} />
        ))}
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-start', marginLeft: -10, marginBottom: -4 },
  titles: { gap: 4, paddingBottom: 4 },
  features: { marginVertical: -6 },
});
