import type Real from '@react-native-community/geolocation';
import { deviceLocation } from '../../src/testing/deviceLocation';

const { watches } = deviceLocation;

const Geolocation: Pick<
  typeof Real,
  'setRNConfiguration' | 'watchPosition' | 'clearWatch'
> = {
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn((onFix, onError) => {
    // As in the library, the ids of overlapping watches can collide.
    const id = watches.size + 1000;
    watches.set(id, { onFix, onError });
    if (deviceLocation.last) {
      onFix(deviceLocation.last());
    }
    return id;
  }),
  clearWatch: jest.fn(id => {
    watches.delete(id);
  }),
};

export default Geolocation;
