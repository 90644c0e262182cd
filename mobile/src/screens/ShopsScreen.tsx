import {
  compareNames,
  countOf,
  formatDistance,
  matchesSearch,
  type Building,
} from '@park-guide/core';
import { useState } from 'react';
import { View } from 'react-native';
import { ContentList, LinkCard, SearchField } from '../components/common';
import { NoShopFound } from '../components/shops/NoShopFound';
import { ShopCard } from '../components/shops/ShopCard';
import { useDistanceTo } from '../hooks/useDistanceTo';
import { useList } from '../lib/lists';
import { useShops } from '../lib/shops';
import { useGo } from '../navigation/useGo';
import { layout } from '../styles/layout';

export function ShopsScreen() {
  const buildings = useList('buildings');
  const shops = useShops();
  const distanceTo = useDistanceTo();
  const go = useGo();
  const [search, setSearch] = useState('');

  const summary = (building: Building) =>
    [
      countOf(
        shops.rows.filter(shop => shop.buildingId === building.id).length,
        'shop',
      ),
      countOf(building.floors.length, 'floor'),
      formatDistance(distanceTo(building)),
    ].join(' · ');
  const buildingName = (id: string) =>
    buildings.rows.find(building => building.id === id)?.name ?? '';

  return (
    <>
      <View style={layout.searchBar}>
        <SearchField
          label="Search shops"
          value={search}
          onChangeText={setSearch}
        />
      </View>
      {search.trim() ? (
        <ContentList
          list={shops}
          rows={shops.rows.filter(shop =>
            matchesSearch(
              `${shop.name} ${buildingName(shop.buildingId)}`,
              search,
            ),
          )}
          noMatch={<NoShopFound />}
          renderRow={shop => (
            <ShopCard
              shop={shop}
              where={`${buildingName(shop.buildingId)} · ${shop.floor}`}
            />
          )}
        />
      ) : (
        <ContentList
          list={buildings}
          rows={[...buildings.rows].sort((a, b) =>
            compareNames(a.name, b.name),
          )}
          renderRow={building => (
            <LinkCard
              icon="storefront"
              title={building.name}
              detail={summary(building)}
              onPress={() => go('Building', { id: building.id })}
            />
          )}
        />
      )}
    </>
  );
}
