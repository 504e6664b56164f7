export default {
  errors: {
    'ambiguous-amount':
      '„{{text}}“ ist mehrdeutig. Gib {{wholeAmount}} ein oder nutze zwei Nachkommastellen.',
    'price-too-low': 'Gib mindestens 0,50 € ein, oder 0 für kostenlos.',
  },
};
