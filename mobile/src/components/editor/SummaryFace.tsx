import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { radius } from '../../styles/theme';
import { KindDisc, Txt } from '../common';
import { Picture } from '../gallery/Picture';
import type { Summary } from './summaries';

function whyHidden({ published, parent }: Summary) {
  if (!published) {
    return 'Draft';
  }
  return parent?.published === false
    ? `Hidden until ${parent.name} is published`
    : '';
}

export const spokenSummary = (summary: Summary) =>
  [summary.title, summary.detail, whyHidden(summary)]
    .filter(Boolean)
    .join(', ');

export function SummaryFace({ summary }: { summary: Summary }) {
  const { title, detail, thumb, icon, color } = summary;
  const hidden = whyHidden(summary);
  return (
    <View style={styles.face}>
      {thumb ? (
        <Picture media={thumb} size="thumb" style={styles.thumb} />
      ) : (
        <KindDisc icon={icon} color={color} />
      )}
      <View style={layout.fill}>
        <Txt variant="strong" numberOfLines={3}>
          {title}
        </Txt>
        {detail !== '' && (
          <Txt variant="small" tone="quiet">
            {detail}
          </Txt>
        )}
        {hidden !== '' && (
          <Txt variant="label" tone="warning">
            {hidden}
          </Txt>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  thumb: { width: 44, height: 44, borderRadius: radius.field },
});
