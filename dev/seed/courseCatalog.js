// A course starts `startsInDays` from today, has `weekCount` upcoming weekly sessions, and had
// `pastWeekCount` sessions already. `leader` and `venue` are keys of catalog.js.
// prettier-ignore
export const COURSE_CATALOG = {
  wheel: {
    title: 'Wheel throwing for beginners', categoryId: 'ceramics', leader: 'mara', venue: 'tonwerk',
    priceCents: 4500, capacity: 8, startsInDays: 1, startTime: '18:30', durationMinutes: 150, weekCount: 6, pastWeekCount: 20,
    description: "Centre, open and pull your first bowls at the wheel. We work in a small group, so there is always a pair of hands to steady yours. Clay, tools, glaze and two firings are included. Wear something that can get muddy, and keep your nails short.",
  },
  vinyasa: {
    title: 'Sunrise vinyasa', categoryId: 'yoga', leader: 'ines', venue: 'ufer',
    priceCents: 1500, capacity: 14, startsInDays: 1, startTime: '07:30', durationMinutes: 60, weekCount: 12, pastWeekCount: 4,
    description: "A flowing hour by the canal before the day starts. We warm up slowly, build to a few standing balances and end with a proper rest. Mats and blocks are here, and there is tea afterwards.",
  },
  pasta: {
    title: 'Fresh pasta from scratch', categoryId: 'cooking', leader: 'marco', venue: 'kueche',
    priceCents: 6800, capacity: 10, startsInDays: 2, startTime: '18:00', durationMinutes: 180, weekCount: 6, pastWeekCount: 3,
    description: "Flour, eggs and a rolling pin. You make tagliatelle and ravioli with two seasonal sauces, then we sit down and eat together. Wine, water and recipes are included. Tell me about allergies in the chat.",
  },
  lindy: {
    title: 'Lindy hop from the first step', categoryId: 'dance', leader: 'yara', venue: 'ballsaal',
    priceCents: 1400, capacity: 24, startsInDays: 2, startTime: '19:30', durationMinutes: 75, weekCount: 8, pastWeekCount: 3,
    description: "Swing dancing for people who have never danced. Come alone or with someone: we change partners often. Bring flat shoes with a smooth sole.",
  },
  mat: {
    title: 'Mat pilates for a strong back', categoryId: 'pilates', leader: 'sofia', venue: 'graefe',
    priceCents: 1700, capacity: 12, startsInDays: 2, startTime: '12:15', durationMinutes: 55, weekCount: 12, pastWeekCount: 3,
    description: "A lunchtime class for everyone who sits too much. Slow, exact work on the deep muscles of the trunk, with easier and harder versions of every exercise.",
  },
  street: {
    title: 'Street photography walk', categoryId: 'photography', leader: 'felix', venue: 'labor',
    priceCents: 3500, capacity: 8, startsInDays: 3, startTime: '14:00', durationMinutes: 180, weekCount: 4, pastWeekCount: 0,
    description: "Three hours on foot through Neukölln with one lens and four small assignments. We finish over coffee and look at everyone's five best frames. Any camera will do, including your phone.",
  },
  spoon: {
    title: 'Carve a wooden spoon', categoryId: 'workshops', leader: 'felix', venue: 'werkhof',
    priceCents: 5400, capacity: 6, startsInDays: 3, startTime: '17:30', durationMinutes: 210, weekCount: 4, pastWeekCount: 0,
    description: "Start with a piece of fresh birch and leave with a spoon you can cook with. You learn five safe knife grips and how to read the grain. Tools and wood are provided.",
  },
  handbuild: {
    title: 'Hand-building: mugs and small vases', categoryId: 'ceramics', leader: 'mara', venue: 'tonwerk',
    priceCents: 3900, capacity: 10, startsInDays: 4, startTime: '18:00', durationMinutes: 120, weekCount: 8, pastWeekCount: 8,
    description: "No wheel needed. Pinch, coil and slab your way to two pieces of your own design. I fire and glaze them, and you collect them three weeks later.",
  },
  yin: {
    title: 'Yin yoga and long exhales', categoryId: 'yoga', leader: 'ines', venue: 'graefe',
    priceCents: 1600, capacity: 16, startsInDays: 3, startTime: '20:00', durationMinutes: 75, weekCount: 10, pastWeekCount: 0,
    description: "Five or six floor postures, held for several minutes each, with bolsters and blankets. Good after a long day or a hard run.",
  },
  sourdough: {
    title: 'Sourdough in one afternoon', categoryId: 'cooking', leader: 'marco', venue: 'kueche',
    priceCents: 5900, capacity: 8, startsInDays: 5, startTime: '13:00', durationMinutes: 240, weekCount: 3, pastWeekCount: 0,
    description: "Mix, fold, shape and bake a country loaf, and learn to fit it round a working week. You take home a loaf, a dough for tomorrow and a jar of starter.",
  },
  salsa: {
    title: 'Salsa cubana, level one', categoryId: 'dance', leader: 'yara', venue: 'ballsaal',
    priceCents: 1300, capacity: 20, startsInDays: 4, startTime: '20:30', durationMinutes: 60, weekCount: 10, pastWeekCount: 0,
    description: "The basic step, the first turns and how to find the beat. After a few weeks you can get through a whole song at a party.",
  },
  reformer: {
    title: 'Reformer pilates in a small group', categoryId: 'pilates', leader: 'sofia', venue: 'mitte',
    priceCents: 2900, capacity: 6, startsInDays: 4, startTime: '08:00', durationMinutes: 50, weekCount: 10, pastWeekCount: 0,
    description: "Six machines and plenty of correction. The first ten minutes explain the reformer, so newcomers are welcome on any date. Please bring grip socks.",
  },
  darkroom: {
    title: 'Develop and print black-and-white film', categoryId: 'photography', leader: 'felix', venue: 'labor',
    priceCents: 7200, capacity: 5, startsInDays: 6, startTime: '11:00', durationMinutes: 300, weekCount: 3, pastWeekCount: 0,
    description: "Bring an exposed roll and leave with negatives, a contact sheet and two prints on fibre paper. Chemistry and paper are included.",
  },
  binding: {
    title: 'Bookbinding: sew your own notebook', categoryId: 'workshops', leader: 'sofia', venue: 'mitte',
    priceCents: 4200, capacity: 8, startsInDays: 6, startTime: '15:00', durationMinutes: 180, weekCount: 1, pastWeekCount: 0,
    description: "Fold, sew and cover an A5 notebook that opens flat. Choose from a drawer full of marbled papers and linen threads.",
  },
  glaze: {
    title: 'Glazing lab', categoryId: 'ceramics', leader: 'mara', venue: 'tonwerk',
    priceCents: 3200, capacity: 8, startsInDays: 8, startTime: '18:30', durationMinutes: 120, weekCount: 1, pastWeekCount: 0,
    description: "Dip, pour, layer and wax-resist on twelve test tiles and two bisque-fired cups. For anyone who has thrown or built a few pieces already.",
  },
  hatha: {
    title: 'Hatha für Einsteiger', categoryId: 'yoga', leader: 'yara', venue: 'ufer',
    priceCents: 1200, capacity: 18, startsInDays: 5, startTime: '10:00', durationMinutes: 75, weekCount: 8, pastWeekCount: 0,
    description: "Ruhige Stunde auf Deutsch, ganz ohne Vorkenntnisse. Wir üben die Grundhaltungen Schritt für Schritt und nehmen uns Zeit für den Atem.",
  },
  mezze: {
    title: 'A table full of mezze', categoryId: 'cooking', leader: 'yara', venue: 'kueche',
    priceCents: 6200, capacity: 12, startsInDays: 7, startTime: '17:00', durationMinutes: 180, weekCount: 2, pastWeekCount: 0,
    description: "Hummus, muhammara, fattoush and warm flatbread, the way my grandmother made them. Everything is vegetarian, and most of it vegan.",
  },
  contemporary: {
    title: 'Contemporary dance, open class', categoryId: 'dance', leader: 'sofia', venue: 'werkhof',
    priceCents: 1500, capacity: 18, startsInDays: 6, startTime: '18:00', durationMinutes: 90, weekCount: 8, pastWeekCount: 0,
    description: "Floor work, a travelling phrase and ten minutes of improvisation. Some experience of any kind of movement helps.",
  },
  portrait: {
    title: 'Portraits by window light', categoryId: 'photography', leader: 'felix', venue: 'mitte',
    priceCents: 4900, capacity: 6, startsInDays: 9, startTime: '11:00', durationMinutes: 180, weekCount: 2, pastWeekCount: 0,
    description: "One window, one reflector and a patient model. Learn to see light, to direct kindly and to expose for skin.",
  },
  repair: {
    title: 'Repair café: fix your bike', categoryId: 'workshops', leader: 'marco', venue: 'werkhof',
    priceCents: 0, capacity: 10, startsInDays: 5, startTime: '16:00', durationMinutes: 120, weekCount: 6, pastWeekCount: 0,
    description: "Punctures, brakes and gears. Bring your bike and we work on it together. The class is free, and you pay only for spare parts that you use.",
  },
  runners: {
    title: 'Pilates for runners', categoryId: 'pilates', leader: 'ines', venue: 'ufer',
    priceCents: 1800, capacity: 12, startsInDays: 7, startTime: '18:15', durationMinutes: 60, weekCount: 8, pastWeekCount: 0,
    description: "Hips, feet and trunk: the strength that running does not give you. Come in the clothes you run in.",
  },
  community: {
    title: 'Community yoga in the loft', categoryId: 'yoga', leader: 'sofia', venue: 'mitte',
    priceCents: 800, capacity: 30, startsInDays: 7, startTime: '09:30', durationMinutes: 60, weekCount: 10, pastWeekCount: 0,
    description: "An easy-going class for the neighbourhood, taught in English and German. All ages and bodies are welcome.",
  },
  elbe: {
    title: 'Slow flow by the Elbe', categoryId: 'yoga', leader: 'ines', venue: 'hamburg',
    priceCents: 1600, capacity: 14, startsInDays: 4, startTime: '18:30', durationMinutes: 75, weekCount: 6, pastWeekCount: 0,
    description: "An unhurried evening class in Ottensen, with long holds and a view of the cranes.",
  },
  knoedel: {
    title: 'Knödel, dreierlei', categoryId: 'cooking', leader: 'marco', venue: 'munich',
    priceCents: 6400, capacity: 10, startsInDays: 6, startTime: '17:30', durationMinutes: 180, weekCount: 3, pastWeekCount: 0,
    description: "Spinat, Rote Bete und Bergkäse: Wir rollen drei Sorten Knödel und essen sie gemeinsam mit brauner Butter und Krautsalat.",
  },
  walzer: {
    title: 'Wiener Walzer vor dem Ball', categoryId: 'dance', leader: 'yara', venue: 'vienna',
    priceCents: 2200, capacity: 20, startsInDays: 5, startTime: '19:00', durationMinutes: 90, weekCount: 4, pastWeekCount: 0,
    description: "Rechtswalzer, Linkswalzer und wie man auf vollem Parkett niemandem auf die Füße steigt.",
  },
};
