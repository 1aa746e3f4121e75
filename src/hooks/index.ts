export * from './useAppPresence';
export * from './useFreeBytes';
export * from './useJobProgress';
export * from './usePagedQuery';
export * from './useQuery';
export * from './useRuntime';
export * from './useStore';
export * from './useToday';
