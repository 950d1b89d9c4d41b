export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
};

/** Each value is [fontSize, lineHeight]. */
export const fontSizes = {
  hero: ['34px', '40px'],
  display: ['28px', '34px'],
  title: ['22px', '28px'],
  heading: ['17px', '24px'],
  action: ['16px', '22px'],
  body: ['15px', '22px'],
  caption: ['13px', '18px'],
  tag: ['12px', '16px'],
  micro: ['11px', '14px'],
};
