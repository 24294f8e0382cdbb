import { nativeModules, startPlatform } from './simulators/phone.simulator';

const { NativeWidget, RNLocalize } = nativeModules;

test('the release platform has no purchase service', () => {
  expect(startPlatform('android').purchases).toBeNull();
});

test('the device locale lists each preferred language once, in order', () => {
  RNLocalize.getLocales.mockReturnValue([
    { languageCode: 'de', countryCode: 'CH' },
    { languageCode: 'fr', countryCode: 'CH' },
    { languageCode: 'de', countryCode: 'DE' },
  ]);
  RNLocalize.getCountry.mockReturnValue('CH');
  RNLocalize.uses24HourClock.mockReturnValue(true);

  expect(startPlatform('ios').locale.getDeviceLocale()).toEqual({
    languageCodes: ['de', 'fr'],
    regionCode: 'CH',
    uses24HourClock: true,
  });
});

test('the widget snapshot reaches the native module as JSON', async () => {
  await startPlatform('ios').widget.writeSnapshot({ date: '2027-01-07', fiber: null });

  expect(NativeWidget.writeSnapshot).toHaveBeenCalledWith('{"date":"2027-01-07","fiber":null}');
});

test('a failed snapshot write rejects', async () => {
  NativeWidget.writeSnapshot.mockRejectedValue(new Error('The app group is missing'));

  await expect(startPlatform('ios').widget.writeSnapshot({})).rejects.toThrow('app group');
});
