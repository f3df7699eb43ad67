import { Platform } from 'react-native';

import { screenPrivacy } from 'services/device/screenPrivacy';

const mockActiveProtections = new Set();

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async () => mockActiveProtections.add('secureWindow'),
  allowScreenCaptureAsync: async () => mockActiveProtections.delete('secureWindow'),
  enableAppSwitcherProtectionAsync: async () => mockActiveProtections.add('blur'),
  disableAppSwitcherProtectionAsync: async () => mockActiveProtections.delete('blur'),
}));

beforeEach(() => mockActiveProtections.clear());

test("enables only the platform's own protection", async () => {
  await screenPrivacy.enableProtection();
  const expectedProtection = Platform.select({ ios: 'blur', android: 'secureWindow' });
  expect([...mockActiveProtections]).toEqual([expectedProtection]);
});

test('disables the protection that it enabled', async () => {
  await screenPrivacy.enableProtection();
  await screenPrivacy.disableProtection();
  expect([...mockActiveProtections]).toEqual([]);
});
