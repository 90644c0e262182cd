import type { Shop } from '@park-guide/core';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Badge, Card, Fact, Txt } from '../common';

/** `where` is for lists that span floors or buildings. */
export function ShopCard({ shop, where }: { shop: Shop; where?: string }) {
  const place = [where, shop.unit && `Unit ${shop.unit}`]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card>
      <View style={layout.wrap}>
        <Txt variant="strong" style={layout.shrink}>
          {shop.name}
        </Txt>
        {shop.category ? <Badge label={shop.category} /> : null}
      </View>
      {place ? <Fact icon="meeting-room">{place}</Fact> : null}
      {shop.hours ? <Fact icon="schedule">{shop.hours}</Fact> : null}
    </Card>
  );
}
