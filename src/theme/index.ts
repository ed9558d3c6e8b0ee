export * from './colors';
export * from './fonts';
export * from './sizes';
export * from './textSizes';
export * from './typography';
