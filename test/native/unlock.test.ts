import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { unlock } from '../../src/device/expo/unlock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test('a phone with no lock opens a hidden memo at a tap', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await unlock('Open the hidden memo')).toBe(true);
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each(['SECRET', 'BIOMETRIC_WEAK', 'BIOMETRIC_STRONG'])(
  'a phone with a %s lock asks for it, and stays shut on a cancel',
  async (level) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
    authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
    expect(await unlock('Open the hidden memo')).toBe(false);

    authenticateAsync.mockResolvedValueOnce({ success: true });
    expect(await unlock('Open the hidden memo')).toBe(true);
    expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Open the hidden memo' });
  },
);
