export const colors = {
  primary: '#5E2750',
  text: '#2B2429',
  textMuted: '#665E63',
  border: '#E7E1DC',
};
