import type { Post } from '@park-guide/core';
import { useGamesOf } from '../../lib/arGames';
import { useMediaIndex } from '../../lib/media';
import { useGo } from '../../navigation/useGo';
import { LinkCard } from '../common';
import { ProgrammeCard } from '../performances/ProgrammeCard';

export function Activities({ post }: { post: Post }) {
  const go = useGo();
  const games = useGamesOf(post.id);
  const frame = useMediaIndex().byId(post.photoFrameMediaId);
  return (
    <>
      {games.map(({ id, timeLimitSec }, index) => (
        <LinkCard
          key={id}
          icon="sports-esports"
          title={
            games.length > 1 ? `Play AR game ${index + 1}` : 'Play AR game'
          }
          detail={`${timeLimitSec} seconds, at this post's marker`}
          onPress={() => go('ArGame', { postId: post.id, id })}
        />
      ))}
      {frame && (
        <LinkCard
          icon="photo-camera"
          title="Photo Zone"
          detail="Take a picture in this post's frame"
          onPress={() => go('PhotoZone', { postId: post.id })}
        />
      )}
      {post.section === 'performance' && <ProgrammeCard />}
    </>
  );
}
