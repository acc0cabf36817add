import { FormPickerScreen } from '@/app/forms/FormPickerScreen';
import type { FormRoutes } from '@/lib/forms/routes';

import type { ScreenMap } from './types';

export const FORM_SCREENS: ScreenMap<FormRoutes> = {
  FormPicker: FormPickerScreen,
};
