export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { card: 20, row: 16, box: 12, pill: 999 } as const;

export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
} as const;

export const TEXT_SIZES = {
  caption: { fontSize: 12, lineHeight: 18 },
  body: { fontSize: 14, lineHeight: 21 },
  lead: { fontSize: 16, lineHeight: 24 },
  heading: { fontSize: 20, lineHeight: 30 },
} as const;
