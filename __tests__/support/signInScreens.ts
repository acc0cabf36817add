import { screen } from '@testing-library/react-native';

/** Takes a newly rendered app whose user is signed in to its tabs. */
export async function openTabs(): Promise<void> {
  await screen.findByRole('tab', { name: 'Profile' });
}
