export default {
  add: 'Fotos hinzufügen',
  cover: 'Titelbild',
  moveEarlier: 'Foto {{position}} nach vorne schieben',
  moveLater: 'Foto {{position}} nach hinten schieben',
  remove: 'Foto {{position}} entfernen',
  photoCount: '{{photoCount}} von {{max}} Fotos. Das erste ist das Titelbild.',
  uploading: 'Foto {{position}} von {{count}} wird hochgeladen',
  errors: {
    'photo-unreadable':
      'Wir konnten dieses Foto nicht öffnen. Wähle ein anderes JPEG-, PNG- oder WebP-Bild.',
    'photo-too-large': 'Dieses Foto ist größer als {{limit}} MB. Wähle ein kleineres.',
    'photo-too-many-pixels': 'Dieses Foto hat mehr als {{limit}} Megapixel. Wähle ein kleineres.',
    'photo-too-detailed':
      'Wir konnten dieses Foto nicht genug verkleinern. Schneide es zu oder wähle ein anderes.',
    'photo-not-found': 'Ein Foto ist nicht mehr verfügbar. Entferne es und füge es neu hinzu.',
  },
};
