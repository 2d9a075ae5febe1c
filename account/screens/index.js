import { ChooseNameScreen } from './ChooseNameScreen.js';
import { ResetPasswordScreen } from './ResetPasswordScreen.js';
import { SignInScreen } from './SignInScreen.js';

export const signInScreens = { SignIn: SignInScreen, ResetPassword: ResetPasswordScreen };

export const onboardingScreens = { ChooseName: ChooseNameScreen };

export const accountScreens = {};
