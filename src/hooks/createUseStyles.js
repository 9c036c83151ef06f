import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a hook for the style sheet `buildStyles(colors)`, built once per theme. */
export function createUseStyles(buildStyles) {
  const getStyles = weakMapMemoize(colors =>
    StyleSheet.create(buildStyles(colors)),
  );
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
