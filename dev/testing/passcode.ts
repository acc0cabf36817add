export const TEST_PASSCODE = '482916';
