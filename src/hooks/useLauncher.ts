import { createContext, useContext } from 'react';
import type { Launcher } from '../launcher';

export const LauncherContext = createContext<Launcher | null>(null);

/** Unlike the runtime, it is there when the database will not open. */
export const useLauncher = () => useContext(LauncherContext)!;
