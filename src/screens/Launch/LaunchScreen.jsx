import { StatusBar, View } from 'react-native';
import { BrandMark } from '../../components/common/BrandMark';
import { createUseStyles } from '../../hooks/createUseStyles';

/** Matches the native launch screens while the ledger loads. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Kilotally"
      style={styles.screen}
    >
      <StatusBar barStyle="light-content" />
      <BrandMark size={96} />
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.launch,
  },
}));
