export default {
  title: 'Bewertungen',
  count_one: '{{count}} Bewertung',
  count_other: '{{count}} Bewertungen',
  distribution: '{{stars}} von 5 Sternen: {{reviewCount}}',
  attendeesOnly: 'Nur wer eingecheckt wurde, kann einen Kurs bewerten.',
  emptyTitle: 'Noch keine Bewertungen',
  backToCourse: 'Zurück zum Kurs',
  formerMember: 'Ehemaliges Mitglied',
  you: '{{name}} (du)',
  edited: '{{date}} · bearbeitet',
  report: 'Bewertung von {{name}} melden',
  rate: 'Kurs bewerten',
  edit: 'Bewertung ändern',
  form: {
    title: 'Wie war es?',
    editTitle: 'Deine Bewertung',
    guestMessage: 'Melde dich an, um einen besuchten Kurs zu bewerten.',
    prompt: 'Tippe auf einen Stern',
    starLabels: { 1: 'Schlecht', 2: 'Nicht so gut', 3: 'In Ordnung', 4: 'Gut', 5: 'Hervorragend' },
    text: 'Was sollten andere wissen?',
    placeholder: 'Die Anleitung, die Gruppe, der Raum …',
    length: '{{length}} von {{limit}} Zeichen',
    publicNotice: 'Deine Bewertung ist öffentlich und erscheint unter {{name}}.',
    submit: 'Bewertung abgeben',
    save: 'Änderungen speichern',
    saved: 'Danke. Deine Bewertung ist veröffentlicht.',
  },
  unavailable: {
    'not-attended': {
      title: 'Du kannst diesen Kurs noch nicht bewerten',
      message: 'Das geht, sobald ein Termin vorbei ist, zu dem du eingecheckt wurdest.',
    },
    removed: {
      title: 'Deine Bewertung wurde entfernt',
      message:
        'Sie hat gegen die Regeln von Studiolo verstoßen. Du kannst den Kurs nicht erneut bewerten.',
    },
  },
  errors: {
    'stars-required': 'Wähle 1 bis 5 Sterne.',
    'not-attended':
      'Du kannst bewerten, sobald ein Termin vorbei ist, zu dem du eingecheckt wurdest.',
    'review-removed': 'Deine Bewertung wurde entfernt. Du kannst den Kurs nicht erneut bewerten.',
  },
};
