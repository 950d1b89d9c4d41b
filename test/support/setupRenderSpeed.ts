// Removes the costs that Jest and React's development build add to each rendered element.

// React reads the clock for each component, and the preset's clock records every call.
performance.now = Date.now;

// Jest keeps 100 frames of each stack.
Error.stackTraceLimit = 12;

// React creates this error for each element, for the owner stacks that only its DevTools show.
const ownerStackError = new Error('react-stack-top-frame');
globalThis.Error = new Proxy(Error, {
  apply: (createError, _this, parameters) =>
    parameters[0] === ownerStackError.message ? ownerStackError : createError(...parameters),
});

// Each of these exports is a getter that calls Jest's resolver.
const reactNative = jest.requireActual('react-native');
for (const name of ['Animated', 'Platform', 'Pressable', 'StyleSheet', 'Text', 'View']) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}
