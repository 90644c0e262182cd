import { countOf } from '@park-guide/core';
import { useDrafts } from '../../lib/writes';
import { useGo } from '../../navigation/useGo';
import { LinkCard } from '../common';
import { FormHeading } from './form/layOut';
import { useEditedPost } from './media/panels';
import { resourceKinds } from './summaries';
import { useOpenForm } from './useOpenForm';

/** The ways from a saved post to its marker and its game. */
export function PostLinks() {
  const go = useGo();
  const openForm = useOpenForm();
  const post = useEditedPost();
  const game = useDrafts('ar-games').rows.find(
    ({ postId }) => postId === post?.id,
  );
  if (!post) {
    return null;
  }
  return (
    <>
      <FormHeading>On the spot</FormHeading>
      <LinkCard
        icon="qr-code-2"
        title="Marker"
        detail={post.markerCode}
        onPress={() => go('Marker', { postId: post.id })}
      />
      <LinkCard
        icon={resourceKinds['ar-games'].icon}
        title="AR game"
        detail={game ? countOf(game.targetCount, 'target') : 'None yet'}
        onPress={() =>
          openForm({
            resource: 'ar-games',
            ...(game ? { id: game.id } : { preset: { postId: post.id } }),
          })
        }
      />
    </>
  );
}
