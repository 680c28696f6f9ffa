import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import type { Unlock } from '../unlock';
import { withSystemPrompt } from './systemPrompt';

export const unlock: Unlock = async (promptMessage) => {
  // `isEnrolledAsync` is about biometrics alone, and would wave through a phone with a passcode.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
  const { success } = await withSystemPrompt(() => authenticateAsync({ promptMessage }));
  return success;
};
