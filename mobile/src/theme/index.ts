export * from './colors';
export * from './colorScheme';
export * from './tokens';
