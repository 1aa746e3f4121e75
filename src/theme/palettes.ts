import type { ColorScheme } from '../types';

const light = {
  page: '#ffffff',
  tile: '#f3f3f3',
  band: '#ebebeb',
  dialog: '#ffffff',
  outline: '#e4e4e7',
  controlOutline: '#808080',
  text: '#000000',
  muted: '#5c5c5c',
  primary: '#08820e',
  destructive: '#ab1e3e',
  onFill: '#ffffff',
  accent: '#06700b',
  near: '#b86e00',
  nearText: '#8a5300',
  over: '#ab1e3e',
  quietHours: '#2f4db0',
  capsule: '#cee8d7',
  scrim: '#00000066',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#000000',
  tile: '#1b1a1b',
  band: '#171717',
  dialog: '#1b1a1b',
  outline: '#303030',
  controlOutline: '#6e6e6e',
  text: '#ffffff',
  muted: '#a0a0a0',
  accent: '#3ad04b',
  near: '#ffb800',
  nearText: '#ffb800',
  over: '#ff4757',
  quietHours: '#9db2ff',
  capsule: '#232725',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };

/** A wash faint enough that the colour itself stays readable on it. */
export const tint = (color: string) => `${color}18`;
