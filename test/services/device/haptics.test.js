import { setImmediate } from 'node:timers/promises';

import { Platform } from 'react-native';

import { haptics } from 'services/device/haptics';

const mockPlayEffect = jest.fn();

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: async (style) => mockPlayEffect(`impact:${style}`),
  notificationAsync: async (type) => mockPlayEffect(`notification:${type}`),
  performAndroidHapticsAsync: async (type) => mockPlayEffect(`android:${type}`),
}));

test.each([
  ['impact', { ios: 'impact:medium', android: 'android:virtual-key' }],
  ['success', { ios: 'notification:success', android: 'android:confirm' }],
  ['error', { ios: 'notification:error', android: 'android:reject' }],
])("plays the platform's %s effect", (type, expectedEffects) => {
  haptics.playFeedback(type);
  expect(mockPlayEffect).toHaveBeenLastCalledWith(Platform.select(expectedEffects));
});

test('ignores an unsupported effect', async () => {
  mockPlayEffect.mockRejectedValueOnce(new Error('Haptics are not supported'));
  expect(haptics.playFeedback('success')).toBeUndefined();
  // An unhandled rejection would fail the run here.
  await setImmediate();
});
