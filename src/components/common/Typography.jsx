import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TEXT_VARIANTS } from '../../config/tokens';

/** `variant` names a text variant, and `color` a palette color. */
export function Typography({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) {
  const { colors, maxFontScale } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

export function Caption(props) {
  return <Typography variant="caption" color="textSecondary" {...props} />;
}

export function HeroCaption(props) {
  return (
    <Typography variant="captionStrong" color="onHeroSecondary" {...props} />
  );
}

export function Footnote(props) {
  return <Typography variant="footnote" color="textSecondary" {...props} />;
}

export function SectionTitle(props) {
  return <Typography variant="section" role="heading" {...props} />;
}
