export default {
  errors: {
    'address-not-found': 'Adresse nicht gefunden. Prüfe Straße, Postleitzahl und Ort.',
    'invalid-postcode': 'Gib eine Postleitzahl ein, zum Beispiel 10999.',
    'pin-too-far':
      'Die Markierung liegt mehr als {{limit}} km von dieser Adresse entfernt. Setze sie auf den Eingang.',
  },
};
