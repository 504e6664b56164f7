// JSON.stringify calls toJSON before the replacer, so only `this[key]` still holds the Date.
export function replaceDate(key, value) {
  return this[key] instanceof Date ? { $date: value } : value;
}

export function reviveDate(key, value) {
  return typeof value?.$date === 'string' ? new Date(value.$date) : value;
}

export function serializeValue(value) {
  return JSON.stringify(value, replaceDate);
}

export function deserializeValue(text) {
  return JSON.parse(text, reviveDate);
}
