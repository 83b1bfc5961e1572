import { escape } from 'es-toolkit/string';

/** HTML that is inserted without escaping. */
export interface Markup {
  source: string;
}

type TemplateValue = string | number | Markup | Markup[] | null;

function serializeValue(value: TemplateValue): string {
  if (value === null) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object' ? value.source : escape(String(value));
}

/** A template tag that escapes every interpolated value except `Markup`. */
export function html(
  strings: TemplateStringsArray,
  ...values: TemplateValue[]
): Markup {
  return {
    source: String.raw({ raw: strings }, ...values.map(serializeValue)),
  };
}

/** Isolates the direction of `text`, so that a right-to-left name reorders nothing around it. */
export function renderUserText(text: string | null): Markup {
  return html`<bdi>${text}</bdi>`;
}
