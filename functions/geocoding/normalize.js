/** Folds case, accents and transliterated umlauts: "München" and "MUENCHEN" give "munchen". */
function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replaceAll('ß', 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function createPlaceKey(name) {
  return foldText(name).replace(/\b(sankt|saint)\b/g, 'st');
}

/** Ignores spaces and hyphens, so "Karl-Marx-Str." and "Karl Marx Strasse" share a key. */
export function createStreetKey(name) {
  return createPlaceKey(name)
    .replace(/str\b/g, 'strasse')
    .replace(/pl\b/g, 'platz')
    .replaceAll(' ', '');
}

export function createHouseNumberKey(houseNumber) {
  return houseNumber.toLowerCase().replace(/\s/g, '').replaceAll('–', '-');
}

/** Expands "Oranienstr. 25" to "Oranienstraße 25". */
export function expandStreetName(street) {
  return street
    .replace(/([Ss])tr(?:\.|(?=[\s\d]|$))/g, '$1traße ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes the country prefix of "D-10999" and "A-1070". */
export function normalizePostcode(postcode) {
  return postcode
    .trim()
    .toUpperCase()
    .replace(/^(DE?|AT?)[- ]?(?=\d{4,5}$)/, '');
}

/** Removes a qualifier, as in "Frankfurt am Main", "Halle (Saale)" and "Neumarkt i.d.OPf.". */
export function shortenPlaceName(name) {
  return name.replace(/\s*[(/,].*$| (?:(?:a[mn]|i[mn]|auf|bei|ob|vor|unter) |[a-z]\.).*$/, '');
}
