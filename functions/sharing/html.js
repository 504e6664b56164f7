import escapeHtml from 'escape-html';

/** Text that `renderHtml` inserts without escaping. */
export class TrustedHtml {
  constructor(text) {
    this.text = text;
  }
}

function serializeValue(value) {
  if (value instanceof TrustedHtml) return value.text;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === false) return '';
  return escapeHtml(String(value));
}

/** A template tag that escapes every value except nested templates. Null and false are omitted. */
export function renderHtml(strings, ...values) {
  return new TrustedHtml(String.raw({ raw: strings }, ...values.map(serializeValue)));
}
