// Reduces the costs that Jest and React's development build add to each rendered element.

// React reads the clock for each component, and the preset's clock records every call.
performance.now = Date.now;

// React captures a stack for each element, and Jest keeps 100 frames.
Error.stackTraceLimit = 12;

// Each of these exports is a getter that calls Jest's resolver.
const reactNative = jest.requireActual('react-native');
for (const name of ['Animated', 'Platform', 'Pressable', 'StyleSheet', 'Text', 'View']) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}
