import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { RootRoutes } from '@/lib/navigation/routes';

export type ScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

/** The screen of each of a feature's routes. */
export type ScreenMap<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ComponentType<ScreenProps<Name>>;
};
