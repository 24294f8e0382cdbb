import { OPERATING_SYSTEMS, readFileAtUri, startPlatform } from './simulators/phone.simulator';

const IMAGE = '/9j/4AAQ';

describe.each(OPERATING_SYSTEMS)('covers on %s', os => {
  test('a written cover is read back', async () => {
    const { covers } = startPlatform(os);
    await covers.writeCover('soup.jpg', IMAGE);

    expect(await covers.readCover('soup.jpg')).toBe(IMAGE);
  });

  test('a cover has a file URI', async () => {
    const { covers } = startPlatform(os);
    await covers.writeCover('soup.jpg', IMAGE);

    expect(readFileAtUri(await covers.getCoverUri('soup.jpg'), 'base64')).toBe(IMAGE);
  });

  test('the first covers can be written concurrently', async () => {
    const { covers } = startPlatform(os);

    await Promise.all([covers.writeCover('a.jpg', IMAGE), covers.writeCover('b.jpg', IMAGE)]);

    expect(await covers.listCovers()).toEqual(['a.jpg', 'b.jpg']);
  });

  test('removing a cover is idempotent', async () => {
    const { covers } = startPlatform(os);
    await covers.writeCover('soup.jpg', IMAGE);

    await covers.removeCover('soup.jpg');
    await covers.removeCover('soup.jpg');

    expect(await covers.listCovers()).toEqual([]);
  });

  test('reading a missing cover rejects', async () => {
    await expect(startPlatform(os).covers.readCover('soup.jpg')).rejects.toThrow('ENOENT');
  });

  test.each(['../diary.sqlite', '..', ''])('the file name "%s" is rejected', async fileName => {
    await expect(startPlatform(os).covers.removeCover(fileName)).rejects.toThrow(
      'single path segment',
    );
  });
});
