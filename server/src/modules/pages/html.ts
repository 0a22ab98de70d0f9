import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only the `html` template creates one. */
class SafeHtml {
  constructor(readonly markup: string) {}
}
export type { SafeHtml };

type HtmlValue = SafeHtml | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return escapeHtml(String(value));
}

/** Escapes each interpolated value except a nested template. Quote every attribute that holds a value. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(String.raw({ raw: literals }, ...values.map(renderValue)));
}
