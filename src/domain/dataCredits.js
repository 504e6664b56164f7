/** Attribution that the licences of the geocoding data require. Add each imported address source. */
export const DATA_CREDITS = [
  { name: 'GeoNames', license: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    name: '© OpenStreetMap contributors',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'Deutsche Bahn AG', license: 'CC BY 4.0', url: 'https://data.deutschebahn.com' },
  { name: 'Österreichische Post AG (plz-ort)', license: 'MIT', url: 'https://www.post.at' },
];
