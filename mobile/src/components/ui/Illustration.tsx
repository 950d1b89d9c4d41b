import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '../../theme';

type Palette = Record<'primary' | 'paper' | 'tint' | 'sun', string>;

const DRAWINGS = {
  search: ({ primary, paper, tint, sun }) => (
    <>
      <Circle cx={124} cy={40} r={13} fill={sun} />
      <Rect x={31} y={50} width={74} height={70} rx={7} fill={paper} />
      <Rect x={24} y={43} width={88} height={11} rx={5.5} fill={primary} />
      <Path d="M43 120V90a11 11 0 0 1 22 0v30z" fill={tint} />
      <Circle cx={107} cy={98} r={22} fill={paper} stroke={primary} strokeWidth={7} />
      <Path d="m124 115 17 17" stroke={primary} strokeWidth={9} />
    </>
  ),
  chats: ({ primary, paper, tint, sun }) => (
    <>
      <Circle cx={126} cy={42} r={13} fill={sun} />
      <Path
        d="M40 38h52a16 16 0 0 1 16 16v20a16 16 0 0 1-16 16H24V54a16 16 0 0 1 16-16z"
        fill={paper}
      />
      <Path d="M42 56h48M42 71h26" stroke={tint} strokeWidth={7} />
      <Path
        d="M80 80h42a16 16 0 0 1 16 16v28H80a16 16 0 0 1-16-16V96a16 16 0 0 1 16-16z"
        fill={primary}
      />
      {[85, 101, 117].map((x) => (
        <Circle key={x} cx={x} cy={102} r={4.5} fill={paper} />
      ))}
    </>
  ),
  posts: ({ primary, paper, tint, sun }) => (
    <>
      <Rect x={35} y={48} width={82} height={72} rx={7} fill={paper} />
      <Rect x={28} y={41} width={96} height={11} rx={5.5} fill={primary} />
      <Path d="M47 120V88a11 11 0 0 1 22 0v32z" fill={tint} />
      <Rect x={82} y={63} width={22} height={20} rx={5} fill={sun} />
      <Circle cx={117} cy={113} r={22} fill={primary} />
      <Path d="M117 103v20m-10-10h20" stroke={paper} strokeWidth={6} />
    </>
  ),
  saved: ({ primary, paper, tint, sun }) => (
    <>
      <Rect x={32} y={34} width={84} height={90} rx={14} fill={paper} />
      <Rect x={40} y={42} width={68} height={44} rx={9} fill={tint} />
      <Circle cx={92} cy={57} r={8} fill={sun} />
      <Path d="M45 98h28M45 111h18" stroke={tint} strokeWidth={6} />
      <Path
        d="M112 134c-38-22-28-49-11-46 5 1 9 4 11 8 2-4 6-7 11-8 17-3 27 24-11 46z"
        fill={primary}
      />
    </>
  ),
  people: ({ primary, paper, tint, sun }) => (
    <>
      <Circle cx={104} cy={58} r={16} fill={tint} />
      <Path d="M76 116v-8a28 28 0 0 1 56 0v8z" fill={paper} stroke={paper} strokeWidth={4} />
      <Circle cx={60} cy={56} r={19} fill={sun} />
      <Path d="M30 120v-6a30 30 0 0 1 60 0v6z" fill={primary} stroke={primary} strokeWidth={6} />
    </>
  ),
  offline: ({ primary, paper, sun }) => (
    <>
      <Circle cx={114} cy={56} r={16} fill={sun} />
      <Path d="M48 114a23 23 0 0 1-3-46 32 32 0 0 1 62 2 22 22 0 1 1 7 44z" fill={paper} />
      <Path d="m42 42 78 84" stroke={primary} strokeWidth={9} />
    </>
  ),
  error: ({ primary, paper, sun }) => (
    <>
      <Circle cx={120} cy={46} r={13} fill={sun} />
      <Path d="m80 40 42 72H38z" fill={paper} stroke={paper} strokeWidth={18} />
      <Path d="M80 62v26" stroke={primary} strokeWidth={9} />
      <Circle cx={80} cy={104} r={5.5} fill={primary} />
    </>
  ),
  safety: ({ primary, paper, sun }) => (
    <>
      <Circle cx={122} cy={44} r={14} fill={sun} />
      <Path
        d="m80 34 38 14v32c0 24-16 40-38 50-22-10-38-26-38-50V48z"
        fill={paper}
        stroke={paper}
        strokeWidth={8}
      />
      <Path d="m62 82 13 13 24-27" stroke={primary} strokeWidth={9} />
    </>
  ),
} satisfies Record<string, (palette: Palette) => ReactElement>;

export type IllustrationName = keyof typeof DRAWINGS;

export const Illustration = memo(function Illustration({
  name,
  size,
}: {
  name: IllustrationName;
  size: number;
}): ReactElement {
  const colors = useThemeColors();
  const palette = {
    primary: colors.primary,
    paper: colors['illustration-paper'],
    tint: colors['illustration-tint'],
    sun: colors['illustration-sun'],
  };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={78} fill={colors['primary-soft']} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {DRAWINGS[name](palette)}
        </G>
      </Svg>
    </View>
  );
});
