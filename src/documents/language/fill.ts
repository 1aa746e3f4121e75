export type Values = Record<string, string>;

const PLACEHOLDER = /\{(\w+)\}/g;
const OPTIONAL_PART = /\[([^\]]*)\]/g;

/**
 * Fills each `{placeholder}`, and drops a `[part]` that holds an empty one. Values go in last and
 * in one pass, so typed text is never read as a template.
 */
export function fill(template: string, values: Values) {
  const isComplete = (part: string) =>
    Array.from(part.matchAll(PLACEHOLDER)).every(([, name]) => values[name]);

  return template
    .replace(OPTIONAL_PART, (_, part: string) => (isComplete(part) ? part : ''))
    .replace(PLACEHOLDER, (_, name: string) => values[name]);
}
