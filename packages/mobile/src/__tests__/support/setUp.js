// Runs before each test file.

import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

configure({ asyncUtilTimeout: 15_000 });

// What libraries say of their own code, on every render.
const LIBRARY_NOISE =
  /\[Reanimated\] Dependencies should only|warning threshold of|scrollable node handle|not wrapped in act[^]*(BottomTabView|Badge|VirtualizedList)$/;

for (const level of ['warn', 'error']) {
  const log = console[level];
  console[level] = (...parts) =>
    LIBRARY_NOISE.test(parts.join(' ')) || log(...parts);
}
