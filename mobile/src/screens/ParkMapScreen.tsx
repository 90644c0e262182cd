import { SECTIONS, type Section } from '@park-guide/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Screen, StaleBanner } from '../components/common';
import { PinMap } from '../components/map/PinMap';
import { postPin } from '../components/map/pins';
import { PostCard } from '../components/map/PostCard';
import { SectionPills } from '../components/park/SectionPills';
import { LocationLine } from '../components/parkMap/LocationLine';
import { inSection, NearbyList } from '../components/parkMap/NearbyList';
import { useWalkTo } from '../hooks/useWalks';
import { useList } from '../lib/lists';
import type { ScreenProps } from '../navigation/routes';
import { space } from '../styles/theme';

export function ParkMapScreen({ route: { params } }: ScreenProps<'ParkMap'>) {
  const navigation = useNavigation();
  const posts = useList('posts');
  const [onMap, setOnMap] = useState(Boolean(params?.focus));
  const [section, setSection] = useState<Section | null>(null);
  const [selectedId, select] = useState<string | null>(null);

  // The parameter is used up, so that the same post can be asked for again.
  useEffect(() => {
    if (params?.focus) {
      setSection(null);
      select(params.focus);
      setOnMap(true);
      navigation.dispatch(CommonActions.setParams({ focus: undefined }));
    }
  }, [params?.focus, navigation]);

  const shown = useMemo(
    () => inSection(posts.rows, section),
    [posts.rows, section],
  );
  const pins = useMemo(() => shown.map(postPin), [shown]);
  const selected = shown.find(post => post.id === selectedId);
  const { walk, route } = useWalkTo(selected);

  return (
    <Screen
      title="Park Map"
      actions={
        <Button
          variant="outlined"
          icon={onMap ? 'format-list-bulleted' : 'map'}
          label={onMap ? 'List' : 'Map'}
          aria-label={onMap ? 'List view' : 'Map view'}
          onPress={() => setOnMap(!onMap)}
        />
      }
    >
      <SectionPills
        label="Section"
        sections={SECTIONS}
        withIcons
        value={section}
        onChange={setSection}
      />
      <LocationLine />
      {!onMap ? (
        <NearbyList
          posts={posts}
          section={section}
          selectedId={selectedId}
          onShowAll={() => setSection(null)}
          onShowOnMap={id => {
            select(id);
            setOnMap(true);
          }}
        />
      ) : (
        <>
          <StaleBanner list={posts} />
          <PinMap
            pins={pins}
            selectedId={selectedId}
            onSelect={select}
            route={route}
            style={styles.map}
            card={
              selected && (
                <PostCard
                  post={selected}
                  walk={walk}
                  onClose={() => select(null)}
                />
              )
            }
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginTop: space.xs },
});
