import { renderHook } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Network from 'expo-network';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Dimensions, Platform } from 'react-native';
import { appState } from '../../src/adapters/app-state';
import { biometrics } from '../../src/adapters/biometrics';
import { clipboard } from '../../src/adapters/clipboard';
import { device } from '../../src/adapters/device';
import { display } from '../../src/adapters/display';
import { haptics } from '../../src/adapters/haptics';
import { linking } from '../../src/adapters/linking';
import { network } from '../../src/adapters/network';
import { screenPrivacy } from '../../src/adapters/screen-privacy';

// Automatic mocks keep the installed exports, so a call to a function that is gone fails here.
jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-linking');
jest.mock('expo-local-authentication');
jest.mock('expo-network');
jest.mock('expo-screen-capture');
jest.mock('expo-device', () => ({ deviceName: 'Margaret’s phone', modelName: 'Pixel 8' }));

const { SecurityLevel } = LocalAuthentication;

beforeEach(() => jest.clearAllMocks());

describe('network', () => {
  function subscribeToNetwork(initialState) {
    const subscription = { remove: jest.fn() };
    const listener = jest.fn();
    Network.addNetworkStateListener.mockReturnValue(subscription);
    Network.getNetworkStateAsync.mockResolvedValue(initialState);
    const unsubscribe = network.subscribe(listener);
    const [emitState] = Network.addNetworkStateListener.mock.lastCall;
    return { listener, emitState, subscription, unsubscribe };
  }

  test('reports the state at start-up without waiting for an event', async () => {
    const { listener } = subscribeToNetwork({ isConnected: false });

    await Network.getNetworkStateAsync();

    expect(listener.mock.calls).toEqual([[false]]);
  });

  test('ignores an initial state that arrives after a newer event', async () => {
    const { listener, emitState } = subscribeToNetwork({ isConnected: false });

    emitState({ isConnected: true });
    await Network.getNetworkStateAsync();

    expect(listener.mock.calls).toEqual([[true]]);
  });

  test('removes the native listener on unsubscribe', () => {
    const { subscription, unsubscribe } = subscribeToNetwork({ isConnected: true });

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  });
});

describe('biometrics', () => {
  test.each([
    ['no screen lock', SecurityLevel.NONE, false],
    ['only a passcode', SecurityLevel.SECRET, true],
    ['biometrics', SecurityLevel.BIOMETRIC_STRONG, true],
  ])('reports availability on a device with %s', async (_description, level, expected) => {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);

    expect(await biometrics.isAvailable()).toBe(expected);
  });

  test.each([true, false])('returns %s as the result of the prompt', async (success) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success });

    expect(await biometrics.authenticate('Unlock your vault')).toBe(success);
  });
});

describe('screenPrivacy', () => {
  const [enableFunction, disableFunction] = Platform.select({
    ios: [
      ScreenCapture.enableAppSwitcherProtectionAsync,
      ScreenCapture.disableAppSwitcherProtectionAsync,
    ],
    android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
  });

  test('enables the protection of the current platform', async () => {
    await screenPrivacy.enable();

    expect(enableFunction).toHaveBeenCalled();
  });

  test('disables the protection of the current platform', async () => {
    await screenPrivacy.disable();

    expect(disableFunction).toHaveBeenCalled();
  });
});

test('appState reports a change to its listener', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [eventName, emitState] = AppState.addEventListener.mock.lastCall;

  emitState('background');

  expect([eventName, listener.mock.calls]).toEqual(['change', [['background']]]);
});

test('clipboard copies the text', async () => {
  await clipboard.copyText('12345678');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('12345678');
});

test('linking rejects a URL that no app handles', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(linking.openUrl('tel:5550104477')).rejects.toThrow('Unable to open URL');
});

test('linking opens the system settings', async () => {
  await linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  ['notifySelection', Haptics.selectionAsync, []],
  ['notifySuccess', Haptics.notificationAsync, ['success']],
  ['notifyError', Haptics.notificationAsync, ['error']],
])('haptics.%s plays its feedback', (method, libraryFunction, expectedArguments) => {
  haptics[method]();

  expect(libraryFunction).toHaveBeenCalledWith(...expectedArguments);
});

test('device is named by its model, not by its owner', () => {
  expect(device.name).toBe('Pixel 8');
});

test('display returns the system font scale', () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1.5 } });

  expect(renderHook(display.useFontScale).result.current).toBe(1.5);
});
