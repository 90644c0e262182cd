import { WEB_LINK, type LatLng } from '@park-guide/core';
import { Linking, Platform } from 'react-native';
import { toast } from '../lib/prompts';

function handOff(url: string, purpose: string): void {
  Linking.openURL(url).catch(() =>
    toast(`No app on this device can ${purpose}.`, 'error'),
  );
}

export function openLink(url: string): void {
  if (WEB_LINK.test(url)) {
    // Android matches a scheme in lower case only.
    handOff(
      url.replace(/^\w+/, scheme => scheme.toLowerCase()),
      'open web links',
    );
  }
}

export const dial = (phone: string) =>
  handOff(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`, 'make calls');

export function openDirections({ lat, lng }: LatLng, name: string): void {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // In a geo: address, brackets enclose the label.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  handOff(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${point}`,
      android: `geo:${point}?q=${point}(${label})`,
      default: `https://www.openstreetmap.org/directions?to=${point}`,
    }),
    'give directions',
  );
}
