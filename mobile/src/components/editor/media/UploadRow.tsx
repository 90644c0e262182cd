import { View } from 'react-native';
import type { Upload, UploadQueue } from '../../../lib/uploads';
import { layout } from '../../../styles/layout';
import { space, TARGET } from '../../../styles/theme';
import { themed } from '../../../styles/themed';
import { Card, FieldNote, IconButton, Txt } from '../../common';

function stageOf({ owner, progress }: Upload) {
  if (progress === null) {
    return owner ? 'Waiting' : 'Uploads when you save';
  }
  return progress < 1
    ? `Uploading, ${Math.floor(progress * 100)}%`
    : 'Preparing it for phones…';
}

export function UploadRow({
  upload,
  queue,
}: {
  upload: Upload;
  queue: UploadQueue;
}) {
  const styles = useStyles();
  const { file, progress, failure } = upload;
  const percent = Math.floor((progress ?? 0) * 100);
  return (
    <Card flush style={[layout.row, styles.row]}>
      <View style={[layout.fill, layout.tightStack]}>
        <Txt variant="label" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Txt>
        {progress !== null && (
          <View
            accessible
            role="progressbar"
            aria-label={file.name}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        )}
        <FieldNote hint={stageOf(upload)} error={failure?.message} />
      </View>
      {failure?.final === false && (
        <IconButton
          icon="refresh"
          label={`Try ${file.name} again`}
          onPress={() => queue.retry(upload)}
        />
      )}
      <IconButton
        icon="close"
        label={`${failure ? 'Dismiss' : 'Cancel'} ${file.name}`}
        // The server has the whole file by then, and would keep it.
        disabled={progress === 1}
        onPress={() => queue.remove(upload)}
      />
    </Card>
  );
}

const useStyles = themed(palette => ({
  row: {
    minHeight: TARGET,
    paddingVertical: 10,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  track: {
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: palette.border,
  },
  done: { height: '100%', backgroundColor: palette.brandText },
}));
