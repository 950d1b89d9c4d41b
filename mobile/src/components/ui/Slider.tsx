import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { useThemeColors } from '../../theme';
import { Field } from './Field';
import { Text } from './Text';

const SLIDER_STYLE = { height: 44, marginVertical: -8 };

interface SliderProps {
  label: string;
  /** The value in words, such as "Within 5 km". */
  valueLabel: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  onChange: (value: number) => void;
}

export function Slider({ label, valueLabel, onChange, ...rangeProps }: SliderProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Field
      label={label}
      right={
        <Text variant="label" color="primary">
          {valueLabel}
        </Text>
      }
    >
      <NativeSlider
        role="slider"
        accessibilityLabel={label}
        aria-valuetext={valueLabel}
        step={1}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={SLIDER_STYLE}
        {...rangeProps}
      />
    </Field>
  );
}
