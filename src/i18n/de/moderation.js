export default {
  title: 'Melden',
  titles: {
    message: 'Nachricht melden',
    review: 'Bewertung melden',
    course: 'Kurs melden',
    room: 'Raum melden',
  },
  subtitle: 'Unser Team liest jede Meldung. Die gemeldete Person erfährt nicht, von wem sie kommt.',
  guestMessage: 'Melde dich an, um unserem Team ein Problem mitzuteilen.',
  reason: 'Was stimmt nicht?',
  reasons: {
    spam: 'Spam oder Werbung',
    harassment: 'Belästigung oder Hass',
    misleading: 'Falsch oder irreführend',
    illegal: 'Rechtswidrig oder gefährlich',
    other: 'Etwas anderes',
  },
  comment: 'Einzelheiten',
  submit: 'Meldung senden',
  sent: 'Danke. Unser Team sieht es sich an.',
  alreadySent: 'Das hast du schon gemeldet.',
  removedCourseTitle: 'Entfernter Kurs',
  errors: {
    'report-reason-required': 'Wähle einen Grund.',
    'report-comment-required': 'Beschreibe kurz, was nicht stimmt.',
    'own-content': 'Eigene Inhalte kannst du nicht melden.',
    'report-resolved': 'Diese Meldung ist schon bearbeitet.',
    'room-removed': 'Studiolo hat diesen Raum entfernt. Er kann nicht wieder angeboten werden.',
  },
  notificationTypes: {
    'message-removed': {
      title: 'Wir haben eine deiner Nachrichten entfernt',
      body: 'Sie hat gegen die Regeln von Studiolo verstoßen. {{reason}}',
    },
    'review-removed': {
      title: 'Wir haben deine Bewertung zu {{title}} entfernt',
      body: 'Sie hat gegen die Regeln von Studiolo verstoßen. {{reason}}',
    },
    'course-removed': {
      title: 'Wir haben {{title}} entfernt',
      body: 'Die kommenden Termine sind abgesagt und werden erstattet. {{reason}}',
    },
    'room-removed': {
      title: 'Wir haben {{title}} entfernt',
      body: 'Der Raum ist nicht mehr buchbar. Bestätigte Buchungen bleiben. {{reason}}',
    },
  },
};
