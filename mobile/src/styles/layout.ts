import { StyleSheet } from 'react-native';
import { space } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  tightStack: { gap: space.xs },
  stack: { gap: space.md },
  searchBar: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  listHeader: { paddingBottom: space.sm },
  gutter: { paddingHorizontal: space.md },
});
