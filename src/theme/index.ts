export * from './fonts';
export * from './presets';
export * from './tokens';
