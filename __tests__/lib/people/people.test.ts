import { getClientName, getInitials } from '@/lib/people/names';
import { formatPhoneNumber, getDialledNumber } from '@/lib/people/phoneNumbers';

test.each([
  ['Margaret Chen', 'Maggie', 'Maggie Chen'],
  ['Margaret Chen', 'Mrs Chen', 'Mrs Chen'],
  ['Luca Bianchi', null, 'Luca Bianchi'],
])('%s who prefers %s is shown as %s', (fullName, preferredName, expectedName) => {
  expect(getClientName({ fullName, preferredName })).toBe(expectedName);
});

test('initials come from the first and last names', () => {
  expect(getInitials('Nguyễn thị ánh')).toBe('NÁ');
});

test.each([
  ['+61491570006', '0491 570 006'],
  ['+61255501234', '(02) 5550 1234'],
  ['+611800160401', '1800 160 401'],
  ['+442079460000', '+442079460000'],
])('%s is shown as %s', (phoneNumber, expectedText) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expectedText);
});

test('an 1800 number is dialled without the country code', () => {
  expect(getDialledNumber('+611800160401')).toBe('1800160401');
});
