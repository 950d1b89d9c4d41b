import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useThemeColors, type ColorToken } from '../../theme';

const VARIANT_CLASSES = {
  hero: 'font-extrabold text-hero tracking-[-0.8px]',
  display: 'font-extrabold text-display tracking-[-0.5px]',
  title: 'font-bold text-title tracking-[-0.3px]',
  heading: 'font-bold text-heading',
  action: 'font-bold text-action',
  label: 'font-semibold text-body',
  body: 'font-regular text-body',
  caption: 'font-medium text-caption',
  captionStrong: 'font-semibold text-caption',
  tag: 'font-semibold text-tag',
  micro: 'font-semibold text-micro',
};

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'foreground',
  className = '',
  ...textProps
}: TextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={{ color: colors[color] }}
      {...textProps}
    />
  );
});
