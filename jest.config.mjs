// East of Greenwich, so that a day taken from UTC by mistake shows.
process.env.TZ = 'Asia/Tokyo';

/** Published as ES modules or as source, so Babel must read them. */
const UNTRANSPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@noble',
  '@scure',
  'react-error-boundary',
];

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    // The platforms' presets name no Babel preset, and the app needs no Babel file.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    clearMocks: true,
  })),
};
