export const LEADERS = {
  mara: { displayName: 'Mara Keller' },
  ines: { displayName: 'Ines Vogel', verification: { vatMode: 'small-business', vatPercent: 0 } },
  marco: { displayName: 'Marco Bellini' },
  yara: {
    displayName: 'Yara Haddad',
    language: 'de',
    verification: { vatMode: 'exempt', vatPercent: 0 },
  },
  felix: { displayName: 'Felix Brandt', language: 'de' },
  sofia: { displayName: 'Sofia Lindqvist' },
};

export const PARTICIPANT_NAMES = [
  'Aylin Becker',
  'Lea Sommer',
  'Tomás Ortega',
  'Hannah Weiß',
  'Noah Fischer',
  'Mei Tanaka',
  'Oskar Nowak',
  'Clara Dubois',
];

function createVenue(name, street, postcode, city, lat, lng) {
  return { name, street, postcode, city, pin: { lat, lng } };
}

export const VENUES = {
  tonwerk: createVenue('Tonwerk', 'Oranienstraße 25', '10999', 'Berlin', 52.5011, 13.4194),
  ufer: createVenue('Loft am Ufer', 'Paul-Lincke-Ufer 41', '10999', 'Berlin', 52.4957, 13.4226),
  graefe: createVenue('Studio Graefe', 'Graefestraße 71', '10967', 'Berlin', 52.4911, 13.4163),
  kueche: createVenue('Hofküche', 'Eisenbahnstraße 42', '10997', 'Berlin', 52.5021, 13.4317),
  ballsaal: createVenue('Kleiner Ballsaal', 'Mehringdamm 61', '10961', 'Berlin', 52.4895, 13.3868),
  labor: createVenue('Fotolabor Neukölln', 'Weserstraße 58', '12045', 'Berlin', 52.4846, 13.4392),
  werkhof: createVenue('Werkhof', 'Boxhagener Straße 76', '10245', 'Berlin', 52.5094, 13.4646),
  mitte: createVenue('Atelier Acker', 'Ackerstraße 10', '10115', 'Berlin', 52.5307, 13.3971),
  hamburg: createVenue('Elbraum', 'Friedensallee 27', '22765', 'Hamburg', 53.5551, 9.9264),
  munich: createVenue('Isarküche', 'Baaderstraße 40', '80469', 'München', 48.1301, 11.5786),
  vienna: createVenue('Tanzetage', 'Neubaugasse 31', '1070', 'Wien', 48.2011, 16.3489),
};
