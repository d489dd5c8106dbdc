/** The props of every offer-code text field. */
export const OFFER_CODE_INPUT = {
  label: 'Offer code',
  placeholder: 'Like 2607C05',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'done',
} as const;
