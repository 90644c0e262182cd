import type { Exhibition, LatLng } from '@park-guide/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { accents, space } from '../../styles/theme';
import { Card, Txt } from '../common';
import { PinMap } from '../map/PinMap';
import { kindOf } from './kindOf';

export function VenueMap({
  venue,
  route,
}: {
  venue: Exhibition;
  route?: readonly LatLng[];
}) {
  const pins = useMemo(() => {
    const { id, lat, lng, name: label } = venue;
    return [
      { id, lat, lng, label, icon: kindOf(venue).icon, color: accents.teal },
    ];
  }, [venue]);
  return (
    <View style={styles.section}>
      <Txt variant="heading" role="heading">
        Getting there
      </Txt>
      <Card flush>
        <PinMap
          pins={pins}
          selectedId={venue.id}
          centre={pins[0]}
          route={route}
          interactive={false}
          style={styles.map}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  map: { height: 220 },
});
