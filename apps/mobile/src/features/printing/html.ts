/** Markup that the `html` tag produced, and that it therefore inserts without escaping. */
export interface Markup {
  readonly source: string;
}

type TemplateValue = string | number | Markup | readonly TemplateValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: TemplateValue): string {
  if (typeof value !== 'object') return escapeText(String(value));
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, so that user input stays text. */
export function html(strings: TemplateStringsArray, ...values: TemplateValue[]): Markup {
  return { source: String.raw({ raw: strings }, ...values.map(serializeValue)) };
}
