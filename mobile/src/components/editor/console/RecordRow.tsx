import { useMutation } from '@tanstack/react-query';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { announceFailure } from '../../../lib/failures';
import { updateRecord } from '../../../lib/writes';
import { useGo } from '../../../navigation/useGo';
import { layout } from '../../../styles/layout';
import { space } from '../../../styles/theme';
import { IconButton, Touch } from '../../common';
import type { Summary } from '../summaries';
import { spokenSummary, SummaryFace } from '../SummaryFace';
import { Toggle } from '../Toggle';

export const RecordRow = memo(({ summary }: { summary: Summary }) => {
  const go = useGo();
  const { resource, id, title } = summary;
  const publishing = useMutation({
    mutationFn: (published: boolean) =>
      updateRecord(resource, id, { published }),
    onError: announceFailure,
  });
  return (
    <View style={styles.row}>
      <Touch
        label={`Edit ${spokenSummary(summary)}`}
        onPress={() => go('RecordForm', { resource, id })}
        style={[layout.row, layout.fill]}
      >
        <SummaryFace summary={summary} />
      </Touch>
      {resource === 'posts' && (
        <IconButton
          icon="qr-code-2"
          label={`Marker of ${title}`}
          onPress={() => go('Marker', { postId: id })}
        />
      )}
      <Toggle
        label={`Publish ${title}`}
        on={publishing.isPending ? publishing.variables : summary.published}
        disabled={publishing.isPending}
        onChange={publishing.mutate}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
});
