import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../../config/palette';
import { RADII } from '../../config/tokens';
import { getUserMessage } from '../../domain/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Glyph } from './Glyph';
import { Fill, Row } from './Row';
import { Typography } from './Typography';

const TONE_ICONS = {
  info: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted message that screen readers announce. `children` follow the text. */
export function Notice({ tone, title, message, style, children }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <Row
      gap={10}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Glyph icon={TONE_ICONS[tone]} color={color} />
      <Fill role="alert" accessible style={styles.text}>
        {title && (
          <Typography variant="label" color={color}>
            {title}
          </Typography>
        )}
        {message && (
          <Typography variant="caption" color={color}>
            {message}
          </Typography>
        )}
      </Fill>
      {children}
    </Row>
  );
}

export function WarningNotice({ message }) {
  return message ? <Notice tone="warning" message={message} /> : null;
}

export function SaveErrorNotice({ error }) {
  return error ? (
    <Notice
      tone="error"
      title="Couldn't save"
      message={getUserMessage(
        error,
        'Nothing was changed. Check that your phone has free space, then try again.',
      )}
    />
  ) : null;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, borderRadius: RADII.input },
  text: { paddingVertical: 10 },
});
