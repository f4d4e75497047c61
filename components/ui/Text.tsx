import { isWeb, styled, Text } from 'tamagui';

// Tamagui reads a numeric line height as a ratio, so it follows any font size given in place.
export const Body = styled(Text, {
  fontFamily: 'body',
  fontWeight: '500',
  fontSize: 15,
  lineHeight: 1.47,
  color: 'textSoft',
  textAlign: 'left',
  minWidth: 0,
  maxFontSizeMultiplier: 2,
  // Korean wraps between words, not within them.
  lineBreakStrategyIOS: 'hangul-word',
  ...(isWeb && { wordBreak: 'keep-all' }),
});

export const Caption = styled(Body, { fontSize: 13, lineHeight: 1.4, color: 'textMuted' });

export const Strong = styled(Body, { fontFamily: 'heading', fontWeight: '700', color: 'text' });

/** Small, spaced capitals: section titles and labels. */
export const Overline = styled(Strong, {
  fontSize: 11,
  letterSpacing: 1.4,
  textTransform: 'uppercase',
  color: 'textMuted',
});

export const Subheading = styled(Strong, { fontSize: 17, lineHeight: 1.4 });

export const Heading = styled(Strong, {
  fontSize: 22,
  lineHeight: 1.36,
  letterSpacing: -0.2,
  maxFontSizeMultiplier: 1.6,
});

export const Title = styled(Heading, {
  fontSize: 28,
  lineHeight: 1.3,
  letterSpacing: -0.5,
  maxFontSizeMultiplier: 1.4,
});

export const Display = styled(Title, {
  fontFamily: 'display',
  fontWeight: '800',
  fontSize: 48,
  lineHeight: 1.25,
  letterSpacing: -1,
  maxFontSizeMultiplier: 1.2,
});

export const ScoreText = styled(Display, { fontSize: 64, letterSpacing: -2 });
