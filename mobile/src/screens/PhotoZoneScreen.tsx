import { Booth } from '../components/photo/Booth';
import { CameraStage } from '../components/post/CameraStage';
import { NotOffered } from '../components/post/NotOffered';
import { useList } from '../lib/lists';
import { useMediaIndex } from '../lib/media';
import type { ScreenProps } from '../navigation/routes';

export function PhotoZoneScreen({ route }: ScreenProps<'PhotoZone'>) {
  const post = useList('posts').rows.find(
    ({ id }) => id === route.params.postId,
  );
  const frame = useMediaIndex().byId(post?.photoFrameMediaId ?? null);
  return (
    <CameraStage title="Photo Zone">
      {giveUp =>
        frame ? <Booth frame={frame} onNoCamera={giveUp} /> : <NotOffered />
      }
    </CameraStage>
  );
}
