import { Linking } from 'react-native';
import { nativeModules, startPlatform } from './simulators/phone.simulator';

const { launchImageLibrary } = nativeModules.ImagePicker;

function pickPhoto(nativeResponse, os = 'ios') {
  launchImageLibrary.mockImplementation((_options, callback) => callback(nativeResponse));
  return startPlatform(os).photos.pickPhoto(800);
}

test('a picked photo is returned as base64', async () => {
  const result = await pickPhoto({ assets: [{ base64: '/9j/4AAQ', type: 'image/jpg' }] });

  expect(result).toEqual({ status: 'picked', base64: '/9j/4AAQ' });
});

test('both sides of a photo are limited', async () => {
  await pickPhoto({ didCancel: true });

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ maxWidth: 800, maxHeight: 800 });
});

test.each([
  ['ios', true],
  ['android', false],
])('the option that requests permission on %s is %s', async (os, expected) => {
  await pickPhoto({ didCancel: true }, os);

  expect(launchImageLibrary.mock.lastCall[0].includeExtra).toBe(expected);
});

test('dismissing the picker is reported as cancelled', async () => {
  expect(await pickPhoto({ didCancel: true })).toEqual({ status: 'cancelled' });
});

test('a refused permission is reported as denied', async () => {
  expect(await pickPhoto({ errorCode: 'permission' })).toEqual({ status: 'denied' });
});

test.each([
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'Activity error'],
  [{ errorCode: 'others' }, 'others'],
  [{ assets: [{ type: 'image/jpg' }] }, 'no image data'],
])('the response %j rejects with its cause', async (nativeResponse, expectedCause) => {
  await expect(pickPhoto(nativeResponse)).rejects.toThrow(expectedCause);
});

test("permission settings are the system's page for the app", async () => {
  await startPlatform('ios').photos.openPermissionSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
