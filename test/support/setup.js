import 'react-native-gesture-handler/jestSetup';

// expo-router's testing library installs Reanimated's own mock, which lacks this hook.
require('react-native-reanimated/mock').useReducedMotion = () => true;

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Metro loads this component's source. In its CommonJS build, which Jest would load, Babel does not
// recognize the gesture callbacks as worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// Real HTTP responses update the tree at any time, which act() cannot enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
