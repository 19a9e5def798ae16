const compiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  '@native-html',
  'stringify-entities',
  'character-entities',
]

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^axios$': 'axios/dist/browser/axios.cjs' },
  // Screens are tested as they ship: through the React Compiler.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${compiled.join('|')})`],
})

// Far from every business in the tests, so that a screen that reads the phone's zone fails.
process.env.TZ = 'Asia/Tokyo'

module.exports = {
  projects: [project('ios'), project('android')],
  maxWorkers: 2,
  testTimeout: 120_000,
}
