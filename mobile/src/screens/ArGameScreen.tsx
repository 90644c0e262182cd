import { Game } from '../components/game/Game';
import { CameraStage } from '../components/post/CameraStage';
import { NotOffered } from '../components/post/NotOffered';
import { useGamesOf } from '../lib/arGames';
import { useList } from '../lib/lists';
import type { ScreenProps } from '../navigation/routes';

export function ArGameScreen({ route: { params } }: ScreenProps<'ArGame'>) {
  const post = useList('posts').rows.find(({ id }) => id === params.postId);
  const game = useGamesOf(params.postId).find(({ id }) => id === params.id);
  return (
    <CameraStage title="AR Game">
      {giveUp =>
        post && game ? (
          <Game post={post} game={game} onNoCamera={giveUp} />
        ) : (
          <NotOffered />
        )
      }
    </CameraStage>
  );
}
