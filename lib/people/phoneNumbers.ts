const NATIONAL_FORMATS: [pattern: RegExp, replacement: string][] = [
  [/^\+61(4\d{2})(\d{3})(\d{3})$/, '0$1 $2 $3'],
  [/^\+61([2378])(\d{4})(\d{4})$/, '(0$1) $2 $3'],
  [/^\+61(1[38]00)(\d{3})(\d{3})$/, '$1 $2 $3'],
  [/^\+61(13)(\d{2})(\d{2})$/, '$1 $2 $3'],
];

/** Shows a stored E.164 number as Australians write it. An overseas number stays as it is. */
export function formatPhoneNumber(phoneNumber: string): string {
  const format = NATIONAL_FORMATS.find(([pattern]) => pattern.test(phoneNumber));
  return format ? phoneNumber.replace(...format) : phoneNumber;
}

/** 13, 1300 and 1800 numbers do not connect with the country code. */
export function getDialledNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^\+61(?=1[38])/, '');
}
