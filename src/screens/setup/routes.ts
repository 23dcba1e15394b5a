import type { ScreenLoaders } from '../../navigation/types';
import { RegistrationScreen } from './RegistrationScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type SetupRoutes = { Welcome: undefined; Registration: undefined };

export const setupScreens: ScreenLoaders<SetupRoutes> = {
  Welcome: () => WelcomeScreen,
  Registration: () => RegistrationScreen,
};
