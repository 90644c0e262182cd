import type { Media } from '@park-guide/core';
import { StyleSheet } from 'react-native';
import { wasRefused } from '../../../lib/failures';
import { UnfitFile } from '../../../lib/uploads';
import { deleteRecord, updateRecord, useDrafts } from '../../../lib/writes';
import { Card, FieldNote } from '../../common';
import { Picture } from '../../gallery/Picture';
import { useEditing } from '../form/EditingContext';
import { FormHeading } from '../form/layOut';
import { describeFile } from '../summaries';
import { useDraftMedia } from '../useSummaries';
import { FileList } from './FileList';
import { Uploader } from './Uploader';

export function useEditedPost() {
  const { id } = useEditing();
  return useDrafts('posts').rows.find(post => post.id === id);
}

export function GalleryPanel() {
  const { id = '' } = useEditing();
  const post = useEditedPost();
  const { picturesOf, coverOf } = useDraftMedia();
  return (
    <>
      <FormHeading>Gallery</FormHeading>
      <FileList
        noun="picture"
        files={picturesOf(post ?? { id })}
        coverId={coverOf(post ?? { id })?.id}
        coverFor={post}
      />
      <Uploader kind="image" slot="gallery" label="Add pictures" several />
    </>
  );
}

function KindPanel({
  kind,
  heading,
}: {
  kind: 'video' | 'model';
  heading: string;
}) {
  const { id = '' } = useEditing();
  const files = useDraftMedia()
    .of(id)
    .filter(file => file.kind === kind);
  return (
    <>
      <FormHeading>{heading}</FormHeading>
      <FileList noun={kind} files={files} />
      <Uploader kind={kind} slot={kind} label={`Add a ${kind}`} />
    </>
  );
}

export const VideoPanel = () => <KindPanel kind="video" heading="Video" />;
export const ModelPanel = () => <KindPanel kind="model" heading="3D models" />;

async function adoptFrame({ id, postId }: Media) {
  try {
    await updateRecord('posts', String(postId), { photoFrameMediaId: id });
  } catch (error) {
    if (wasRefused(error, 400)) {
      // Left there, it would turn up in the gallery.
      await deleteRecord('media', id);
      throw new UnfitFile(
        'A frame must be a PNG with a transparent part for the photo.',
      );
    }
    throw error;
  }
}

export function FramePanel() {
  const frame = useDraftMedia().byId(useEditedPost()?.photoFrameMediaId);
  return (
    <>
      <FormHeading>Photo zone</FormHeading>
      {frame ? (
        <FileList noun="frame" files={[frame]} />
      ) : (
        <Uploader
          kind="image"
          slot="frame"
          label="Add a photo frame"
          accepts="Transparent PNG"
          onUploaded={adoptFrame}
        />
      )}
    </>
  );
}

export function FilePreview() {
  const file = useDraftMedia().byId(useEditing().id);
  return (
    file && (
      <>
        <Card flush>
          <Picture
            media={file}
            size="full"
            fit="contain"
            style={styles.preview}
          />
        </Card>
        <FieldNote hint={describeFile(file)} />
      </>
    )
  );
}

const styles = StyleSheet.create({ preview: { height: 220 } });
