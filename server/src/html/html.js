import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === undefined || value === null || value === false) return '';
  return escapeHtml(value);
}

/** Template tag that escapes every interpolated value, except the results of nested templates. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}
