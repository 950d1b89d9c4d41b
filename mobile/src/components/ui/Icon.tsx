import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { useThemeColors, type ColorToken } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export const Icon = memo(function Icon({
  name,
  color = 'foreground',
  size = 20,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
});
