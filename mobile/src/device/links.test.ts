import { Linking, Platform } from 'react-native';
import { shownToast } from '../lib/prompts';
import { dial, openDirections, openLink } from './links';

const PLACE = { lat: -25.4255, lng: 0.0000001 };

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue());

test.each([
  ['ios', 'https://maps.apple.com/?daddr=-25.425500,0.000000'],
  ['android', 'geo:-25.425500,0.000000?q=-25.425500,0.000000(P%26R%20north)'],
])('directions on %s go to the maps app', (os, url) => {
  jest.spyOn(Platform, 'select').mockImplementationOnce(by => by[os]);
  openDirections(PLACE, 'P&R (north)');
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('a number is dialled without its spacing or trunk zero', () => {
  dial('+358 (0)9 310-1234');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+35893101234');
});

test('only web links are opened, with the scheme in lower case', () => {
  ['intent://scan', 'file:///notes', 'Https://example.org/A'].forEach(openLink);
  expect(Linking.openURL.mock.calls).toEqual([['https://example.org/A']]);
});

test('a device with no app for the link says so', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  dial('112');
  await Promise.resolve();
  expect(JSON.stringify(shownToast.get())).toContain('can make calls');
});
