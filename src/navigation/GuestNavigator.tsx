import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import CodeScreen from '../screens/auth/CodeScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import PrivacyScreen from '../screens/PrivacyScreen';

type GuestParams = { SignIn: undefined; Code: { email: string }; Privacy: undefined };
export type GuestScreenProps<Name extends keyof GuestParams> = NativeStackScreenProps<
  GuestParams,
  Name
>;

const Stack = createNativeStackNavigator<GuestParams>();

export default function GuestNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
