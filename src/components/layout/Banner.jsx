import { useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { TONES } from '../../config/palette';
import { FLOATING_SHADOW, RADII, SPACING } from '../../config/tokens';
import { useReportedTask } from '../../hooks/useReportedTask';
import { useSpring } from '../../hooks/useSpring';
import { selectBanner } from '../../store/selectors';
import { bannerDismissed } from '../../store/slices/bannerSlice';
import { undoDeletion } from '../../store/thunks/records';
import { IconButton, LinkButton } from '../common/Button';
import { Notice } from '../common/Notice';

const DURATION_MS = 5000;
const UNDO_DURATION_MS = 10_000;
const HIDDEN_OFFSET = -160;

function VisibleBanner({ banner }) {
  const { tone, title, message, deletedRecord } = banner;
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const translateY = useSpring(0, HIDDEN_OFFSET);
  const undoTask = useReportedTask(
    () => dispatch(undoDeletion(deletedRecord)),
    { deletedRecord },
  );

  useEffect(() => {
    const durationMs = banner.deletedRecord ? UNDO_DURATION_MS : DURATION_MS;
    const timerId = setTimeout(() => dispatch(bannerDismissed()), durationMs);
    return () => clearTimeout(timerId);
  }, [banner, dispatch]);

  return (
    <Animated.View
      style={[
        styles.position,
        { top: insets.top + 4, transform: [{ translateY }] },
      ]}
    >
      <Notice tone={tone} title={title} message={message} style={styles.notice}>
        {deletedRecord && <LinkButton label="Undo" onPress={undoTask.run} />}
        <IconButton
          icon="close"
          label="Dismiss message"
          color={TONES[tone].color}
          onPress={() => dispatch(bannerDismissed())}
        />
      </Notice>
    </Animated.View>
  );
}

/** Drops the store's current message in from the top of the app. */
export function Banner() {
  const banner = useSelector(selectBanner);
  return banner && <VisibleBanner banner={banner} />;
}

const styles = StyleSheet.create({
  position: { position: 'absolute', right: SPACING.gap, left: SPACING.gap },
  notice: {
    minHeight: 56,
    paddingRight: 4,
    borderRadius: RADII.button,
    boxShadow: FLOATING_SHADOW,
  },
});
