export const profile = {
  signOut: 'Sign out',
  unsentTitle_one: '1 item has not been sent',
  unsentTitle_other: '{{count}} items have not been sent',
  deleteAndSignOut: 'Delete and sign out',
} as const;
