function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/../dev/mobile'],
    transform: {
      ...transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      // Metro takes this source. In the compiled file that Jest would take, Babel recognises no gesture worklets.
      '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
      '^lucide-react-native/icons/(.+)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/../dev/mobile/testing/set-up-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/../dev/mobile/testing/set-up-tests.ts'],
  };
}

// The first test in a worker also compiles the whole app when Babel's cache is cold.
module.exports = { projects: ['ios', 'android'].map(createProject), maxWorkers: 2, testTimeout: 300_000 };
