import {
  MAX_MEDIA_BYTES,
  MAX_VIDEO_SEC,
  MB,
  type MediaKind,
} from '@park-guide/core';
import { View } from 'react-native';
import { pickFiles } from '../../../device/pickers';
import { announceFailure } from '../../../lib/failures';
import { useStore } from '../../../lib/store';
import type { Destination } from '../../../lib/uploads';
import { layout } from '../../../styles/layout';
import { radius } from '../../../styles/theme';
import { themed } from '../../../styles/themed';
import { KindDisc, Touch, Txt } from '../../common';
import { useEditing } from '../form/EditingContext';
import { UploadRow } from './UploadRow';

const KINDS = {
  image: { icon: 'add-photo-alternate', accepts: 'JPEG, PNG or HEIC' },
  video: {
    icon: 'video-call',
    accepts: `MP4 or MOV, ${MAX_VIDEO_SEC / 60} minutes`,
  },
  model: { icon: 'view-in-ar', accepts: 'glTF binary (.glb)' },
} as const;

interface Props extends Destination {
  kind: MediaKind;
  label: string;
  accepts?: string;
  several?: boolean;
}

/** The button that picks files, under those still on their way. */
export function Uploader({
  kind,
  label,
  accepts = KINDS[kind].accepts,
  several = false,
  ...destination
}: Props) {
  const styles = useStyles();
  const { queue, owner } = useEditing();
  const uploads = useStore(queue.uploads).filter(
    ({ slot }) => slot === destination.slot,
  );
  const limits = `${accepts}, up to ${MAX_MEDIA_BYTES[kind] / MB} MB`;
  const pick = () =>
    pickFiles(kind, { several }).then(files => {
      // Where one file is wanted, a new pick takes the place of one that failed.
      if (!several && files.length > 0) {
        uploads.forEach(queue.remove);
      }
      queue.add(files, { owner, ...destination });
    }, announceFailure);

  return (
    <>
      {uploads.map(upload => (
        <UploadRow key={upload.id} upload={upload} queue={queue} />
      ))}
      {(several || uploads.every(({ failure }) => failure)) && (
        <Touch
          label={label}
          accessibilityHint={limits}
          onPress={pick}
          style={[layout.wideRow, styles.well]}
        >
          <KindDisc icon={KINDS[kind].icon} />
          <View style={layout.fill}>
            <Txt variant="button" tone="brandText">
              {label}
            </Txt>
            <Txt variant="small" tone="quiet">
              {limits}
            </Txt>
          </View>
        </Touch>
      )}
    </>
  );
}

const useStyles = themed(palette => ({
  well: {
    padding: 12,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.fieldBorder,
  },
}));
