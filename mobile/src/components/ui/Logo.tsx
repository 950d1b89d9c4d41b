import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '../../theme';

/** The mark alone, without the app's name. */
export function Logo({ size = 40 }: { size?: number }): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={14} fill={colors['illustration-wall']} />
        <Circle cx={35} cy={14} r={4.5} fill={colors['illustration-amber']} />
        <Path
          d="M10 38V19a3 3 0 0 1 3-3h12a3 3 0 0 1 3 3v9h7a3 3 0 0 1 3 3v7H23V28a4 4 0 0 0-8 0v10z"
          fill={colors['illustration-brand']}
        />
      </Svg>
    </View>
  );
}
