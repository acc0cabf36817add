import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_PASSCODE } from '@/dev/testing/passcode';

export async function enterPasscode(passcode = TEST_PASSCODE): Promise<void> {
  await screen.findByLabelText('0 of 6 digits entered');
  for (const digit of passcode) await fireEvent.press(screen.getByRole('button', { name: digit }));
}

export async function choosePasscode(passcode = TEST_PASSCODE): Promise<void> {
  await enterPasscode(passcode);
  await screen.findByText('Enter it again');
  await enterPasscode(passcode);
}

/** Takes an app that shows the passcode keys, after a launch or a sign-in, to its tabs. */
export async function openTabs(): Promise<void> {
  await screen.findByLabelText('0 of 6 digits entered');
  await (screen.queryByText('Choose a passcode') ? choosePasscode() : enterPasscode());
  await screen.findByRole('tab', { name: 'Profile' });
}
