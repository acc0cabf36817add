import { ChangePasscodeScreen } from '@/app/profile/ChangePasscodeScreen';
import { ChangePasswordScreen } from '@/app/profile/ChangePasswordScreen';
import { DataDeletionScreen } from '@/app/profile/DataDeletionScreen';
import { DevicesScreen } from '@/app/profile/DevicesScreen';
import { OwnContactDetailsScreen } from '@/app/profile/OwnContactDetailsScreen';
import type { ProfileRoutes } from '@/lib/profile/routes';

import type { ScreenMap } from './types';

export const PROFILE_SCREENS: ScreenMap<ProfileRoutes> = {
  OwnContactDetails: OwnContactDetailsScreen,
  ChangePassword: ChangePasswordScreen,
  ChangePasscode: ChangePasscodeScreen,
  Devices: DevicesScreen,
  DataDeletion: DataDeletionScreen,
};
