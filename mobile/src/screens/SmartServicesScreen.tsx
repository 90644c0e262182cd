import {
  compareNames,
  SMART_CATEGORIES,
  type SmartCategory,
} from '@park-guide/core';
import { useState } from 'react';
import {
  Button,
  Card,
  ContentList,
  Notice,
  Pill,
  PillRow,
  Screen,
  Txt,
} from '../components/common';
import { smartKinds } from '../config/kinds';
import { openLink } from '../device/links';
import { useList } from '../lib/lists';
import { layout } from '../styles/layout';

export function SmartServicesScreen() {
  const items = useList('smart-items');
  const [category, setCategory] = useState<SmartCategory>(SMART_CATEGORIES[0]);
  const { label, icon } = smartKinds[category];

  return (
    <Screen title="Smart Services" exit="back">
      <ContentList
        ListHeaderComponent={
          <PillRow label="Categories" role="tablist" wrap>
            {SMART_CATEGORIES.map(name => (
              <Pill
                key={name}
                role="tab"
                {...smartKinds[name]}
                on={name === category}
                onPress={() => setCategory(name)}
              />
            ))}
          </PillRow>
        }
        ListHeaderComponentStyle={layout.listHeader}
        list={items}
        rows={items.rows
          .filter(item => item.category === category)
          .sort((a, b) => compareNames(a.title, b.title))}
        preset={{ category }}
        noMatch={
          <Notice
            icon={icon}
            title={`Nothing under ${label} yet`}
            message="Try another category."
          />
        }
        renderRow={({ title, body, linkLabel, linkUrl }) => (
          <Card>
            <Txt variant="heading" role="heading">
              {title}
            </Txt>
            {body ? <Txt>{body}</Txt> : null}
            {linkUrl ? (
              <Button
                role="link"
                variant="outlined"
                icon="open-in-new"
                label={linkLabel || 'Open link'}
                onPress={() => openLink(linkUrl)}
              />
            ) : null}
            {linkLabel && !linkUrl ? (
              <Txt variant="label">{linkLabel}</Txt>
            ) : null}
          </Card>
        )}
      />
    </Screen>
  );
}
