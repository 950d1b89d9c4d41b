import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '../../theme';

const WINDOW_ROW_COUNT = 5;

interface WindowGridProps {
  x: number;
  y: number;
  columnCount: number;
  litIndexes: number[];
}

function WindowGrid({ x, y, columnCount, litIndexes }: WindowGridProps): ReactElement[] {
  const colors = useThemeColors();
  return Array.from({ length: columnCount * WINDOW_ROW_COUNT }, (_, index) => {
    const isLit = litIndexes.includes(index);
    return (
      <Rect
        key={index}
        x={x + (index % columnCount) * 34}
        y={y + Math.floor(index / columnCount) * 40}
        width={18}
        height={24}
        rx={5}
        fill={isLit ? colors['illustration-sun'] : colors['illustration-wall']}
        opacity={isLit ? 1 : 0.14}
      />
    );
  });
}

/** The rooftop skyline, drawn for the brand gradient. It fills its parent's width. */
export function WelcomeIllustration({ className = '' }: { className?: string }): ReactElement {
  const colors = useThemeColors();
  const sun = colors['illustration-sun'];
  const building = colors['illustration-building'];

  return (
    <View aria-hidden className={`aspect-[390/300] w-full ${className}`}>
      <Svg width="100%" height="100%" viewBox="0 0 390 300" preserveAspectRatio="xMidYMin slice">
        <Circle cx={300} cy={44} r={40} fill={sun} />
        <Path d="M0 122h92v178H0zM288 100h102v200H288z" fill={colors['illustration-skyline']} />
        <WindowGrid x={-2} y={144} columnCount={3} litIndexes={[1, 5]} />
        <WindowGrid x={303} y={122} columnCount={3} litIndexes={[0, 4, 8]} />
        <Rect x={112} y={36} width={92} height={68} fill={colors['illustration-wall']} />
        <Rect x={104} y={26} width={108} height={12} rx={6} fill={building} />
        <Path d="M126 104V70a13 13 0 0 1 26 0v34z" fill={colors['illustration-brand']} />
        <Rect x={164} y={56} width={26} height={24} rx={5} fill={sun} />
        <Path d="M210 34q26 40 66 20v50" fill="none" stroke={building} strokeWidth={2.5} />
        <Circle cx={222} cy={52} r={3.5} fill={sun} />
        <Circle cx={237} cy={61} r={3.5} fill={sun} />
        <Circle cx={254} cy={63} r={3.5} fill={sun} />
        <Circle cx={230} cy={82} r={10} fill={colors['illustration-leaf']} />
        <Rect x={223} y={89} width={14} height={16} rx={3} fill={colors['illustration-pot']} />
        <Rect x={88} y={102} width={204} height={210} rx={9} fill={building} />
        <WindowGrid x={96} y={124} columnCount={6} litIndexes={[1, 4, 8, 11, 12, 15]} />
      </Svg>
    </View>
  );
}
