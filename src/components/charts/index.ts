export * from './LevelBar';
export * from './LevelGraph';
