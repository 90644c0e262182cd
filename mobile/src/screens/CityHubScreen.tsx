import type { FacilityKind } from '@park-guide/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListNotice, StaleBanner } from '../components/common';
import { FacilityCard } from '../components/map/FacilityCard';
import { LayerChip } from '../components/map/LayerChip';
import { PinMap } from '../components/map/PinMap';
import { facilityPin, postPin } from '../components/map/pins';
import { PostCard } from '../components/map/PostCard';
import { facilityKinds, type ColouredKind } from '../config/kinds';
import { usePosition } from '../context/PositionContext';
import { useWalkTo } from '../hooks/useWalks';
import { useList } from '../lib/lists';
import { layout } from '../styles/layout';
import { accents, space } from '../styles/theme';

type Layer = FacilityKind | 'post';

const layers: Record<Layer, ColouredKind> = {
  ...facilityKinds,
  post: { label: 'Posts', icon: 'place', color: accents.teal },
};

export function CityHubScreen() {
  usePosition({ ask: true });
  const facilities = useList('facilities');
  const posts = useList('posts');
  const [hidden, setHidden] = useState<Partial<Record<Layer, boolean>>>({});
  const [selectedId, select] = useState<string | null>(null);

  const pins = useMemo(
    () => [
      ...facilities.rows.filter(({ kind }) => !hidden[kind]).map(facilityPin),
      ...(hidden.post ? [] : posts.rows.map(postPin)),
    ],
    [facilities.rows, posts.rows, hidden],
  );
  const selected = pins.find(pin => pin.id === selectedId);
  const facility = facilities.rows.find(row => row.id === selected?.id);
  const post = posts.rows.find(row => row.id === selected?.id);
  const { walk, route } = useWalkTo(selected);
  const close = () => select(null);

  if (facilities.rows.length + posts.rows.length === 0) {
    return <ListNotice list={facilities} />;
  }
  return (
    <View style={layout.fill}>
      <View
        role="group"
        aria-label="Show on the map"
        style={[layout.wrap, styles.chips]}
      >
        {(Object.keys(layers) as Layer[]).map(layer => (
          <LayerChip
            key={layer}
            {...layers[layer]}
            on={!hidden[layer]}
            onPress={() => setHidden({ ...hidden, [layer]: !hidden[layer] })}
          />
        ))}
      </View>
      <StaleBanner list={facilities} />
      <PinMap
        pins={pins}
        selectedId={selectedId}
        onSelect={select}
        route={route}
        style={styles.map}
        card={
          facility ? (
            <FacilityCard facility={facility} walk={walk} onClose={close} />
          ) : (
            post && <PostCard post={post} walk={walk} onClose={close} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
  map: { flex: 1, marginTop: space.xs },
});
