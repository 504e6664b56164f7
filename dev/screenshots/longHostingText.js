export const LONG_TITLE =
  'Glazing and raku firing in the courtyard: a long weekend for people who already throw their own pots';
export const LONG_NAME =
  'Maximiliane Schwarzenberger-Hohenlohe-Langenburg von und zu Oberpfaffenhofen';
export const UNBROKEN_NAME = 'Donaudampfschifffahrtsgesellschaftskapitänswitwenkeramikwerkstatt';
