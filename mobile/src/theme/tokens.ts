import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 48 } as const;

export const boxShadows = {
  card: '0 2px 8px rgba(19, 27, 46, 0.06)',
  segment: '0 1px 3px rgba(19, 27, 46, 0.16)',
  floating: '0 6px 16px rgba(19, 27, 46, 0.24)',
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const animationDurationMs = 200;

const displayFont = 'PlusJakartaSans_700Bold';
const regularFont = 'Inter_400Regular';
const mediumFont = 'Inter_500Medium';
const semiboldFont = 'Inter_600SemiBold';

/** Line heights are large enough for Devanagari, which the system's fallback font draws. */
export const textVariants = {
  display: { fontFamily: displayFont, fontSize: 32, lineHeight: 42 },
  title: { fontFamily: displayFont, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: displayFont, fontSize: 20, lineHeight: 27 },
  subheading: { fontFamily: displayFont, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regularFont, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semiboldFont, fontSize: 15, lineHeight: 22 },
  labelMedium: { fontFamily: semiboldFont, fontSize: 14, lineHeight: 20 },
  labelSmall: { fontFamily: semiboldFont, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: mediumFont, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semiboldFont, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: semiboldFont, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const maxFontScale = 2;
