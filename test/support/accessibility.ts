import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

/** Native controls, whose role comes from the platform. */
const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch', 'RNCSlider'];

function isUnlabelledControl(element) {
  // Only a host element is a control, and reading `props` walks up the whole tree.
  if (typeof element.type !== 'string') return false;
  const { type, props } = element;
  const isInput = INPUT_TYPES.includes(type);
  const isPressable = Boolean(props.onClick ?? props.onPress);
  if (!(isInput || isPressable) || props.accessible === false) return false;

  const hasRole = isInput || Boolean(props.role ?? props.accessibilityRole);
  const hasLabel = Boolean(props['aria-label'] ?? props.accessibilityLabel);
  return !(hasRole && hasLabel) && !isHiddenFromAccessibility(element);
}

/** The host types of the rendered controls that lack a role or a label. */
export function findUnlabelledControls(): string[] {
  return screen.UNSAFE_root.findAll(isUnlabelledControl).map((element) => element.type);
}
