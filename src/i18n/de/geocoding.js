export default {
  venueName: 'Name des Ortes',
  street: 'Straße und Hausnummer',
  postcode: 'Postleitzahl',
  city: 'Ort',
  lookupFailed: 'Wir konnten die Adresse nicht prüfen',
  chooseCandidate: 'Welchen Ort meinst du?',
  pinLabel: 'Eingang',
  pinHint:
    'Wir haben die Gegend gefunden. Ziehe die Markierung auf den Eingang oder tippe auf die Karte.',
  mapLabel: 'Karte mit der Markierung des Eingangs',
  confirmPin: 'Markierung bestätigen',
  pinConfirmed: 'Standort bestätigt. Die Route führt zu dieser Markierung.',
  errors: {
    'pin-required': 'Bestätige die Markierung auf der Karte, damit alle den Eingang finden.',
    'address-not-found': 'Adresse nicht gefunden. Prüfe Straße, Postleitzahl und Ort.',
    'invalid-postcode': 'Gib eine Postleitzahl ein, zum Beispiel 10999.',
    'pin-too-far':
      'Die Markierung liegt mehr als {{limit}} km von dieser Adresse entfernt. Setze sie auf den Eingang.',
  },
};
