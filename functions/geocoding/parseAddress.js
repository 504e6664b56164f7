const COUNTRY_SUFFIX = /[,\s]+(deutschland|germany|de|(ö|oe|o)sterreich|austria|at)$/i;
// The greedy first group selects the last number, because a house number can have 4 digits too.
const POSTCODE_PATTERN =
  /^(.*[,\s])?((?:(?:DE?|AT?)-)?\d{4,5}(?:-\d{3}| ?[A-Z]{2}(?= ))?)(?:[,\s]+(.*))?$/;
// Matches "25", "47a", "47 a", "20-21" and the Austrian "12/3/4".
const HOUSE_NUMBER = String.raw`\d+(?: ?[a-z](?!\p{L}))?(?: ?[-–/] ?\d+[a-z]?)*`;
const STREET_THEN_CITY = new RegExp(String.raw`^(.*\D${HOUSE_NUMBER}) (\D+)$`, 'iu');
// A number followed by "." is an ordinal, as in "Straße des 17. Juni 135".
const NAME_THEN_NUMBER = new RegExp(String.raw`^(.*?\D) ?(${HOUSE_NUMBER})(?![\d.])(.*)$`, 'iu');
const NUMBER_THEN_NAME = new RegExp(String.raw`^(${HOUSE_NUMBER}),? (\D+)$`, 'iu');

/** Returns the possible readings of free text as `{ street, postcode, city }`, likeliest first. */
export function parseAddress(text) {
  const singleLine = text
    .trim()
    .replace(/\s*\n\s*/g, ', ')
    .replace(/\s+/g, ' ');
  const address = singleLine.replace(COUNTRY_SUFFIX, '');
  const postcodeMatch = POSTCODE_PATTERN.exec(address);
  if (!postcodeMatch) return splitCity(address).map((parts) => ({ ...parts, postcode: '' }));

  const [, textBefore = '', postcode, textAfter = ''] = postcodeMatch;
  if (!textAfter) return splitCity(textBefore).map((parts) => ({ ...parts, postcode }));

  const [city = '', ...trailingSegments] = splitSegments(textAfter);
  const street = findStreet([...splitSegments(textBefore), ...trailingSegments.filter(hasDigit)]);
  return [{ street, postcode, city }];
}

function splitSegments(text) {
  return text
    .split(',')
    .map((segment) => segment.trim())
    .filter(Boolean);
}

function hasDigit(text) {
  return /\d/.test(text);
}

/** Skips a venue name or a floor: the street is the first segment that has a house number. */
function findStreet(segments) {
  return segments.find(hasDigit) ?? segments.at(-1) ?? '';
}

function splitCity(text) {
  const segments = splitSegments(text);
  const lastSegment = segments.at(-1) ?? '';
  const [, street, city] = STREET_THEN_CITY.exec(lastSegment) ?? [];
  if (street) return [{ street, city }];
  if (hasDigit(lastSegment)) {
    return [{ street: lastSegment, city: segments.slice(0, -1).join(', ') }];
  }
  if (segments.length === 0) return [{ street: '', city: '' }];
  return [2, 1].map((citySegmentCount) => ({
    street: findStreet(segments.slice(0, -citySegmentCount)),
    city: segments.slice(-citySegmentCount).join(', '),
  }));
}

/** Splits "Oranienstraße 25a, 2. Hof" into `name`, `houseNumber` ("25a") and `suffix` (", 2. Hof"). */
export function parseStreet(street) {
  const [, leadingNumber, trailingName] = NUMBER_THEN_NAME.exec(street) ?? [];
  if (leadingNumber) return { name: trailingName, houseNumber: leadingNumber, suffix: '' };
  const [, name = street, houseNumber = '', suffix = ''] = NAME_THEN_NUMBER.exec(street) ?? [];
  return { name: name.trim(), houseNumber, suffix };
}
