import { escape } from 'es-toolkit';

const HTML_KEY = Symbol('html');

/** HTML that is safe to embed. Its key is private to this module, so only `markup` creates one. */
export interface Markup {
  readonly [HTML_KEY]: string;
}

/** `false` and `null` render nothing, and an array renders its elements in order. */
export type MarkupValue = Markup | string | number | false | null | readonly MarkupValue[];

/** A template tag that escapes every interpolated value that is not already `Markup`. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { [HTML_KEY]: String.raw({ raw: literals }, ...values.map(serializeMarkup)) };
}

export function serializeMarkup(value: MarkupValue): string {
  if (value === false || value === null) {
    return '';
  }
  if (typeof value !== 'object') {
    return escape(String(value));
  }
  return HTML_KEY in value ? value[HTML_KEY] : value.map(serializeMarkup).join('');
}
