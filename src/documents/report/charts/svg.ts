import type { Frame } from '../../../domain/charts/plot';
import { solid } from '../../paper/blocks';
import { widthOf } from '../../paper/measure';
import { FONTS, INK, pt } from '../../paper/styles';
import { escapeHtml } from '../../paper/text';

type Attributes = Record<string, string | number>;

/** Draws a sample of something in a small frame, and names it. False where there is none. */
export type LegendEntry = [draw: (frame: Frame) => string, name: string] | false;

export const GRID = { stroke: INK.grid, 'stroke-width': 0.4 };
export const QUIET_BAR = { stroke: INK.accent, 'stroke-width': 1.8 };

export const LEGEND_HEIGHT = 14;
const SWATCH = { width: 12, height: 7 };

export function shape(tag: string, attributes: Attributes, content = '') {
  const pairs = Object.entries(attributes).map(
    ([name, value]) => `${name}="${typeof value === 'number' ? Number(value.toFixed(2)) : value}"`,
  );
  return `<${tag} ${pairs.join(' ')}>${content}</${tag}>`;
}

export const box = ({ left, top, width, height }: Frame, attributes: Attributes) =>
  shape('rect', { x: left, y: top, width, height, ...attributes });

export const rule = (left: number, y: number, width: number, attributes: Attributes) =>
  shape('line', { x1: left, x2: left + width, y1: y, y2: y, ...attributes });

export const upright = (x: number, top: number, height: number, attributes: Attributes) =>
  shape('line', { x1: x, x2: x, y1: top, y2: top + height, ...attributes });

export const lineSwatch = (attributes: Attributes) => (at: Frame) =>
  rule(at.left, at.top + at.height / 2, at.width, attributes);

/** Text whose middle is at `y`. */
export const label = (
  text: string,
  x: number,
  y: number,
  { anchor = 'start', fill = INK.muted } = {},
) =>
  shape(
    'text',
    {
      x,
      y: y + 0.36 * FONTS.aside.size,
      'text-anchor': anchor,
      'font-size': FONTS.aside.size,
      fill,
    },
    escapeHtml(text),
  );

export const labelWidth = (text: string) => widthOf(text, FONTS.aside);

export function legend(entries: LegendEntry[], top: number) {
  let left = 0.5;
  return entries
    .filter(entry => entry !== false)
    .map(([draw, name]) => {
      const swatch = { left, top: top + LEGEND_HEIGHT - SWATCH.height - 2, ...SWATCH };
      const nameLeft = left + SWATCH.width + 3;
      left = nameLeft + labelWidth(name) + 8;
      return draw(swatch) + label(name, nameLeft, swatch.top + SWATCH.height / 2);
    });
}

/** An inline SVG whose units are points. */
export function drawing(name: string, width: number, height: number, shapes: string[]) {
  const attributes = {
    role: 'img',
    'aria-label': escapeHtml(name),
    width: pt(width),
    height: pt(height),
    viewBox: `0 0 ${width} ${height}`,
  };
  return solid({ html: shape('svg', attributes, shapes.join('\n')), height });
}
