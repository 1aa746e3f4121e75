export type Values = Record<string, string>;

const PLACEHOLDER = /\{(\w+)\}/g;
const OPTIONAL_PART = /\[([^\]]*)\]/g;

/**
 * Fills each `{placeholder}`, and drops a `[part]` that holds an empty one. Values go in last and
 * in one pass, so typed text is never read as a template.
 */
export function fill(template: string, values: Values) {
  function valueOf(name: string) {
    if (typeof values[name] !== 'string') {
      throw new Error(`Nothing was given for {${name}} in "${template}".`);
    }
    return values[name];
  }
  const isComplete = (part: string) =>
    Array.from(part.matchAll(PLACEHOLDER), ([, name]) => valueOf(name)).every(Boolean);

  return template
    .replace(OPTIONAL_PART, (_, part: string) => (isComplete(part) ? part : ''))
    .replace(PLACEHOLDER, (_, name: string) => valueOf(name));
}
