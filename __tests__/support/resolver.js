const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// Jest has no XMLHttpRequest or native WebSocket, so these reach the test server by Node's.
const NODE_TRANSPORT_PACKAGES = /^(axios|socket\.io-client|engine\.io-client|ws)$/;

module.exports = (request, options) =>
  NODE_TRANSPORT_PACKAGES.test(request)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveForReanimated(request, options);
