import {
  distanceM,
  formatDistance,
  formatPosition,
  isInside,
  readPosition,
  type LatLng,
} from '@park-guide/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePark } from '../../../lib/park';
import { layout } from '../../../styles/layout';
import { accents, radius } from '../../../styles/theme';
import { Button, FieldNote, TextField } from '../../common';
import { PinMap, type Pin } from '../../map/PinMap';
import { Caution } from '../Caution';
import { ifReadable, required, type Field } from '../form/field';
import { useControl, VERBATIM } from './TypedField';
import { useMyLocation } from './useMyLocation';

const NAME = 'position';
const LABEL = 'Coordinates';
const PIN = {
  id: NAME,
  label: 'Chosen position',
  icon: 'place',
  color: accents.teal,
} as const;

function OutsideCaution({
  place,
  onMove,
}: {
  place: LatLng;
  onMove(place: LatLng): void;
}) {
  const park = usePark();
  const swapped = { lat: place.lng, lng: place.lat };
  return park && !isInside(place, park.bounds) ? (
    <Caution
      message={`This is outside the park's map, ${formatDistance(distanceM(park.centre, place))} from its centre.`}
    >
      {isInside(swapped, park.bounds) && (
        <Button
          label="Swap the two numbers"
          variant="outlined"
          onPress={() => onMove(swapped)}
        />
      )}
    </Caution>
  ) : null;
}

function PositionControl() {
  const { ref, value, onChange, error } = useControl(NAME, LABEL);
  const [mapOpen, setMapOpen] = useState(false);
  const { locating, locate, giveUp } = useMyLocation(place =>
    onChange(formatPosition(place)),
  );
  const pins = useMemo(
    (): Pin[] => ifReadable(() => [{ ...PIN, ...readPosition(value) }]) ?? [],
    [value],
  );

  function enter(text: string) {
    giveUp();
    onChange(text);
  }
  const moveTo = (place: LatLng) => enter(formatPosition(place));

  return (
    <View style={layout.tightStack}>
      <TextField
        ref={ref}
        label={LABEL}
        placeholder="Latitude, longitude or a map link"
        value={value}
        onChangeText={enter}
        error={error}
        {...VERBATIM}
      />
      {pins.length > 0 && <OutsideCaution place={pins[0]} onMove={moveTo} />}
      <View style={styles.ways}>
        <Button
          label="Use my location"
          icon="my-location"
          variant="plain"
          busy={locating}
          onPress={locate}
        />
        <Button
          label={mapOpen ? 'Hide map' : 'Pick on map'}
          icon="map"
          variant="plain"
          onPress={() => setMapOpen(!mapOpen)}
        />
      </View>
      {mapOpen && (
        <>
          <FieldNote hint="Press and hold the spot." />
          <PinMap
            pins={pins}
            selectedId={PIN.id}
            onLongPress={moveTo}
            style={styles.map}
          />
        </>
      )}
    </View>
  );
}

export const position: Field = {
  name: NAME,
  label: LABEL,
  keys: ['lat', 'lng'],
  control: <PositionControl />,
  show: ({ lat, lng }) =>
    lat === undefined
      ? ''
      : formatPosition({ lat: Number(lat), lng: Number(lng) }),
  read: typed => ({ ...readPosition(required(typed[NAME])) }),
};

const styles = StyleSheet.create({
  ways: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  map: { height: 300, borderRadius: radius.card },
});
