import { nativeModules, readFileAtUri, startPlatform } from './simulators/phone.simulator';

const { captureRef } = nativeModules.RNViewShot;

/** React Native resolves a ref to its view's numeric tag, and accepts the tag itself. */
const VIEW_REF = { current: 42 };

test('a capture is stored as a PNG file', async () => {
  captureRef.mockResolvedValue('iVBORw0K');

  const file = await startPlatform('android').images.captureImage(VIEW_REF, 'Déjeuner');

  expect(file).toMatchObject({ fileName: 'Déjeuner.png', mimeType: 'image/png' });
  expect(readFileAtUri(file.uri, 'base64')).toBe('iVBORw0K');
});

test('a capture on iOS uses the renderer that supports tall views', async () => {
  captureRef.mockResolvedValue('iVBORw0K');

  await startPlatform('ios').images.captureImage(VIEW_REF, 'week');

  expect(captureRef.mock.lastCall[1]).toMatchObject({ result: 'base64', useRenderInContext: true });
});

test('a failed capture rejects', async () => {
  captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));

  await expect(startPlatform('android').images.captureImage(VIEW_REF, 'day')).rejects.toThrow(
    'Failed to capture',
  );
});

test('capturing an unmounted view rejects', async () => {
  await expect(startPlatform('ios').images.captureImage({ current: null }, 'day')).rejects.toThrow(
    'failed to resolve view',
  );
});
