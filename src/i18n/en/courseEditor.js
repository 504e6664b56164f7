export default {
  errors: {
    'ambiguous-amount':
      '“{{text}}” could mean two amounts. Enter {{wholeAmount}}, or use two decimals.',
    'price-too-low': 'Enter at least €0.50, or 0 to make it free.',
  },
};
