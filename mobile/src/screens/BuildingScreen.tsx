import { matchesSearch, type Building } from '@park-guide/core';
import { useState } from 'react';
import { View } from 'react-native';
import {
  ContentList,
  CreateFirstButton,
  ListNotice,
  Notice,
  Pill,
  PillRow,
  RecordScreen,
  SearchField,
} from '../components/common';
import { NoShopFound } from '../components/shops/NoShopFound';
import { ShopCard } from '../components/shops/ShopCard';
import { useList } from '../lib/lists';
import { useShops } from '../lib/shops';
import type { ScreenProps } from '../navigation/routes';
import { layout } from '../styles/layout';

export function BuildingScreen({ route }: ScreenProps<'Building'>) {
  return (
    <RecordScreen
      list={useList('buildings')}
      id={route.params.id}
      titleOf={building => building.name}
    >
      {building => <Floors building={building} />}
    </RecordScreen>
  );
}

function Floors({ building }: { building: Building }) {
  const shops = useShops();
  const [picked, setPicked] = useState<string>();
  const [search, setSearch] = useState('');

  const { id, floors } = building;
  const inside = shops.rows.filter(shop => shop.buildingId === id);
  const floor =
    floors.find(name => name === picked) ??
    floors.find(name => inside.some(shop => shop.floor === name)) ??
    floors[0];
  const searching = search.trim() !== '';
  const pick = (name: string) => {
    setPicked(name);
    setSearch('');
  };

  const nothing = searching ? (
    <NoShopFound />
  ) : (
    <Notice
      icon="storefront"
      title="No shops listed on this floor"
      message="Try another floor."
    >
      <CreateFirstButton resource="shops" preset={{ buildingId: id, floor }} />
    </Notice>
  );

  return (
    <>
      <View style={layout.searchBar}>
        <SearchField
          label="Search this building"
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <PillRow label="Floors" role="tablist">
        {floors.map(name => (
          <Pill
            key={name}
            role="tab"
            label={name}
            on={!searching && name === floor}
            onPress={() => pick(name)}
          />
        ))}
      </PillRow>
      <ContentList
        // The building's page already carries the banner.
        list={{ ...shops, staleSince: null }}
        rows={inside.filter(shop =>
          searching ? matchesSearch(shop.name, search) : shop.floor === floor,
        )}
        ListEmptyComponent={
          shops.state === 'ready' ? nothing : <ListNotice list={shops} />
        }
        renderRow={shop => (
          <ShopCard shop={shop} where={searching ? shop.floor : undefined} />
        )}
      />
    </>
  );
}
