export default {
  follow: 'Folgen',
  following: 'Gefolgt',
  followName: '{{name}} folgen',
  unfollowName: '{{name}} nicht mehr folgen',
  followed: 'Du erfährst es, wenn {{name}} einen neuen Kurs anbietet.',
  unfollowed: 'Du folgst {{name}} nicht mehr.',
  leader: {
    verified: 'Verifizierte Kursleitung',
    rating_one: '{{rating}} aus {{count}} Bewertung',
    rating_other: '{{rating}} aus {{count}} Bewertungen',
    courses: 'Kurse',
    noCoursesTitle: 'Gerade keine Kurse',
    noCoursesMessage: 'Folge {{name}}, um vom nächsten zu erfahren.',
    unknownTitle: 'Dieses Profil gibt es nicht mehr',
    unknownMessage: 'In deiner Nähe gibt es weitere Kursleitungen.',
  },
  list: {
    title: 'Du folgst',
    subtitle: 'Du bekommst eine Mitteilung, wenn sie einen neuen Kurs anbieten.',
    guestMessage: 'Folge Kursleitungen, um von ihren neuen Kursen zu erfahren.',
    emptyTitle: 'Du folgst noch niemandem',
    emptyMessage: 'Tippe bei einem Kurs auf Folgen, um von neuen Kursen der Leitung zu erfahren.',
  },
  findCourses: 'Kurse finden',
  notificationTypes: {
    'new-course': { title: 'Neu von {{leaderName}}', body: '{{title}} ist jetzt buchbar.' },
  },
};
