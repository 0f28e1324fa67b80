const createAppProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'apps/mobile',
  // Tests without JSX do not depend on the platform, so they run under one preset.
  testMatch:
    platform === 'ios' ? ['<rootDir>/test/**/*.test.{ts,tsx}'] : ['<rootDir>/test/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list))',
    '/node_modules/@react-native/babel-preset/',
  ],
})

// A fixed zone with daylight saving time. Workers inherit it.
process.env.TZ = 'Europe/London'

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'packages',
      rootDir: 'packages',
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    },
    createAppProject('ios'),
    createAppProject('android'),
  ],
}
