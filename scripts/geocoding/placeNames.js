export const EURO_AREA_COUNTRIES = new Set(
  'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' '),
);

// GeoNames lists these cities and the regions under their English names.
export const GERMAN_NAMES = new Map([
  ['Munich', 'München'],
  ['Vienna', 'Wien'],
]);

export const GERMAN_REGION_NAMES = {
  'AT.02': 'Kärnten',
  'AT.03': 'Niederösterreich',
  'AT.04': 'Oberösterreich',
  'AT.06': 'Steiermark',
  'AT.07': 'Tirol',
  'AT.09': 'Wien',
  'DE.01': 'Baden-Württemberg',
  'DE.02': 'Bayern',
  'DE.05': 'Hessen',
  'DE.06': 'Niedersachsen',
  'DE.07': 'Nordrhein-Westfalen',
  'DE.13': 'Sachsen',
  'DE.14': 'Sachsen-Anhalt',
  'DE.15': 'Thüringen',
  'DE.16': 'Berlin',
};

// The second and third digit of a Viennese postcode are the district number: 1070 is Neubau.
export const VIENNA_DISTRICT_NAMES = `Innere Stadt, Leopoldstadt, Landstraße, Wieden, Margareten,
  Mariahilf, Neubau, Josefstadt, Alsergrund, Favoriten, Simmering, Meidling, Hietzing, Penzing,
  Fünfhaus, Ottakring, Hernals, Währing, Döbling, Brigittenau, Floridsdorf, Donaustadt,
  Liesing`.split(/,\s+/);
