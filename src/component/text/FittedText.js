import { TYPOGRAPHY } from 'constants/tokens';
import useLayout from 'hooks/useLayout';

import AppText from './AppText';

// The mean advance of the characters of an amount in Inter ExtraBold, as a share of the font size.
const CHARACTER_WIDTH_RATIO = 0.62;
const FULL_WIDTH_CARD_MARGINS = 64;

/**
 * An amount that shrinks to stay on one line of `maxWidth` points, which defaults to the inside of
 * a full-width card. `children` must be one string.
 */
export default function FittedText({ variant, maxWidth, children, ...textProps }) {
  const { width, fontScale } = useLayout();
  const { fontSize, lineHeight, letterSpacing = 0 } = TYPOGRAPHY[variant];
  const naturalWidth = children.length * CHARACTER_WIDTH_RATIO * fontSize * fontScale;
  const scale = Math.min(1, (maxWidth ?? width - FULL_WIDTH_CARD_MARGINS) / naturalWidth);

  return (
    <AppText
      variant={variant}
      style={{
        fontSize: fontSize * scale,
        lineHeight: lineHeight * scale,
        letterSpacing: letterSpacing * scale,
      }}
      {...textProps}
    >
      {children}
    </AppText>
  );
}
