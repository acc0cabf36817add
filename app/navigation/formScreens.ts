import { FormAddendumScreen } from '@/app/forms/FormAddendumScreen';
import { FormPickerScreen } from '@/app/forms/FormPickerScreen';
import { FormResponseScreen } from '@/app/forms/FormResponseScreen';
import { FormRunnerScreen } from '@/app/forms/FormRunnerScreen';
import type { FormRoutes } from '@/lib/forms/routes';

import type { ScreenMap } from './types';

export const FORM_SCREENS: ScreenMap<FormRoutes> = {
  FormPicker: FormPickerScreen,
  FormRunner: FormRunnerScreen,
  FormResponse: FormResponseScreen,
  FormAddendum: FormAddendumScreen,
};
