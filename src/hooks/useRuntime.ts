import { type ComponentType, createContext, useContext } from 'react';
import type { Runtime } from '../runtime';
import type { DateWheelProps } from '../types';

export const RuntimeContext = createContext<Runtime | null>(null);
export const DateWheelContext = createContext<ComponentType<DateWheelProps> | null>(null);

export const useRuntime = () => useContext(RuntimeContext)!;
export const useDateWheel = () => useContext(DateWheelContext)!;
