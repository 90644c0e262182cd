import { View } from 'react-native';
import { appVersion } from '../../device/appInfo';
import { layout } from '../../styles/layout';
import { Txt } from '../common';

const CREDITS = [
  'Map, paths and facilities © OpenStreetMap contributors, under the Open Database Licence.',
  'Compass correction from the World Magnetic Model, by NOAA and the British Geological Survey.',
  'Comfortaa by the Comfortaa Project Authors, under the SIL Open Font Licence. Material Icons by Google, under Apache 2.0.',
];

export function Credits() {
  return (
    <View style={layout.tightStack}>
      <Txt variant="label">{`Park Guide, version ${appVersion()}`}</Txt>
      {CREDITS.map(credit => (
        <Txt key={credit} variant="caption" tone="quiet">
          {credit}
        </Txt>
      ))}
    </View>
  );
}
