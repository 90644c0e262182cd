import type { Resource } from '@park-guide/core';
import { View } from 'react-native';
import { nouns } from '../../../config/nouns';
import { layout } from '../../../styles/layout';
import { space } from '../../../styles/theme';
import { themed } from '../../../styles/themed';
import { Icon, IconButton, Touch, Txt } from '../../common';
import { resourceKinds } from '../summaries';

interface Props {
  resource: Resource;
  tally: string;
  open: boolean;
  onToggle(): void;
  onAdd(): void;
}

export function SectionHeader({
  resource,
  tally,
  open,
  onToggle,
  onAdd,
}: Props) {
  const styles = useStyles();
  const { label, icon } = resourceKinds[resource];
  return (
    <View style={[styles.header, open && styles.open]}>
      <Touch
        label={`${label}, ${tally}`}
        aria-expanded={open}
        onPress={onToggle}
        style={styles.toggle}
      >
        <Icon name={icon} tone="brandText" />
        <View style={layout.fill}>
          <Txt variant="button">{label}</Txt>
          <Txt variant="small" tone="quiet">
            {tally}
          </Txt>
        </View>
        <Icon name={open ? 'expand-less' : 'expand-more'} tone="quiet" />
      </Touch>
      <IconButton
        icon="add"
        tone="brandText"
        label={`New ${nouns[resource].one}`}
        onPress={onAdd}
      />
    </View>
  );
}

const useStyles = themed(palette => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderColor: palette.quietTint,
    backgroundColor: palette.page,
  },
  open: { backgroundColor: palette.brandTint },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.md,
  },
}));
