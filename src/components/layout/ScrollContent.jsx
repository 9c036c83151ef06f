import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../config/tokens';

/** The scrolling body of a screen. `bottomInset` is the height that other views cover. */
export function ScrollContent({ bottomInset = 0, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + SPACING.margin },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingTop: 4,
    paddingHorizontal: SPACING.margin,
  },
});
