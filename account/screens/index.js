import { AboutScreen } from './AboutScreen.js';
import { ChooseNameScreen } from './ChooseNameScreen.js';
import { CredentialsScreen } from './CredentialsScreen.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { ExportDataScreen } from './ExportDataScreen.js';
import { ResetPasswordScreen } from './ResetPasswordScreen.js';
import { SettingsScreen } from './SettingsScreen.js';
import { SignInScreen } from './SignInScreen.js';

export const signInScreens = { SignIn: SignInScreen, ResetPassword: ResetPasswordScreen };

export const onboardingScreens = {
  ChooseName: ChooseNameScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const accountScreens = {
  Settings: SettingsScreen,
  About: AboutScreen,
  Credentials: CredentialsScreen,
  ExportData: ExportDataScreen,
  DeleteAccount: DeleteAccountScreen,
};
