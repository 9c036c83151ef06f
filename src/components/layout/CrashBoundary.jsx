import { Component } from 'react';
import { StatusBar, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { createUseStyles } from '../../hooks/createUseStyles';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

function CrashMessage({ onRetry }) {
  const styles = useStyles();
  const { dark } = useTheme();
  return (
    <View style={styles.container}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved charges are still on this phone."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

/** Catches render errors in `children` and offers to mount them again. */
export class CrashBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashMessage onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createUseStyles(colors => ({
  container: { flex: 1, backgroundColor: colors.background },
}));
