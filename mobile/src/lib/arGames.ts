import { useList } from './lists';
import { useMediaIndex } from './media';

/** A post's playable games, each with its model. */
export function useGamesOf(postId: string) {
  const { byId } = useMediaIndex();
  return useList('ar-games').rows.flatMap(game => {
    const model = byId(game.modelMediaId);
    return game.postId === postId && model ? [{ ...game, model }] : [];
  });
}
