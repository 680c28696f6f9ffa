import type { Routes } from '../../../navigation/types';
import PrivacyScreen from '../../PrivacyScreen';
import AboutScreen from './AboutScreen';
import AttachEmailScreen from './account/AttachEmailScreen';
import DeleteAccountScreen from './account/DeleteAccountScreen';
import SignInMethodsScreen from './account/SignInMethodsScreen';
import MeScreen from './MeScreen';
import RefusedScreen from './RefusedScreen';
import MemoTransferScreen from './transfer/MemoTransferScreen';

export interface MeParams {
  Me: undefined;
  Refused: undefined;
  MemoTransfer: undefined;
  SignInMethods: undefined;
  AttachEmail: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Privacy: undefined;
}

export const meRoutes: Routes<MeParams> = {
  Me: { screen: MeScreen },
  Refused: { screen: RefusedScreen },
  MemoTransfer: { screen: MemoTransferScreen, form: true },
  SignInMethods: { screen: SignInMethodsScreen },
  AttachEmail: { screen: AttachEmailScreen, form: true },
  DeleteAccount: { screen: DeleteAccountScreen, form: true },
  About: { screen: AboutScreen },
  Privacy: { screen: PrivacyScreen },
};
