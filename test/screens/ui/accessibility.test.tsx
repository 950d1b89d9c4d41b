import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput } from 'react-native';

import { findUnlabelledControls } from '../../support/accessibility';

// pressControl applies this check to every screen that a whole-app test passes through.

test.each([
  ['a pressable with no role', <Pressable key="control" aria-label="Save" onPress={jest.fn()} />],
  ['a pressable with no label', <Pressable key="control" role="button" onPress={jest.fn()} />],
  ['pressable text with neither', <Text key="control" onPress={jest.fn()} />],
  ['an input with no label', <TextInput key="control" />],
  ['a switch with no label', <Switch key="control" />],
])('the accessibility check reports %s', (_name, control) => {
  render(control);

  expect(findUnlabelledControls()).toHaveLength(1);
});

test('the accessibility check accepts a control with a role and a label', () => {
  render(<Pressable role="button" aria-label="Save" onPress={jest.fn()} />);

  expect(findUnlabelledControls()).toEqual([]);
});
