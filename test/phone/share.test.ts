import { nativeFiles } from './simulators/file.simulator';
import {
  nativeModules,
  OPERATING_SYSTEMS,
  readFileAtUri,
  startPlatform,
} from './simulators/phone.simulator';

const { RNShare } = nativeModules;

async function shareBackup(os) {
  const { files } = startPlatform(os);
  return files.shareFile(await files.writeTextFile('backup.json', 'application/json', '{}'));
}

describe.each(OPERATING_SYSTEMS)('sharing on %s', os => {
  test('a text file is readable at its URI whatever its name', async () => {
    const file = await startPlatform(os).files.writeTextFile(
      'Müsli #2?.json',
      'application/json',
      '≥ 4 g',
    );

    expect(readFileAtUri(file.uri)).toBe('≥ 4 g');
  });

  test('a second file of the same name leaves the first intact', async () => {
    const { files } = startPlatform(os);
    const firstFile = await files.writeTextFile('backup.json', 'application/json', 'first');

    await files.writeTextFile('backup.json', 'application/json', 'second');

    expect(readFileAtUri(firstFile.uri)).toBe('first');
  });

  test('a failed write rejects', async () => {
    jest.spyOn(nativeFiles, 'writeFile').mockRejectedValue(new Error('No space left on device'));

    await expect(shareBackup(os)).rejects.toThrow('No space left');
  });

  test('choosing a destination is reported as shared', async () => {
    RNShare.open.mockResolvedValue({ success: true, message: 'OK' });

    expect(await shareBackup(os)).toBe('shared');
  });

  test('an error from the destination rejects', async () => {
    RNShare.open.mockRejectedValue(new Error('activityError'));

    await expect(shareBackup(os)).rejects.toThrow('activityError');
  });
});

test('on iOS, a share without success is cancelled', async () => {
  RNShare.open.mockResolvedValue({ success: false, message: '' });

  expect(await shareBackup('ios')).toBe('cancelled');
});

test('on Android, a share without success is unconfirmed', async () => {
  RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

  expect(await shareBackup('android')).toBe('unconfirmed');
});
