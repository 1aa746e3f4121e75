export * from './Header';
export * from './Logo';
export * from './Page';
