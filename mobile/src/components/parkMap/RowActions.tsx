import type { Post } from '@park-guide/core';
import { openDirections } from '../../device/links';
import { useGo } from '../../navigation/useGo';
import { LinkCard, Sheet } from '../common';

interface Props {
  post: Post;
  onShowOnMap(id: string): void;
  onClose(): void;
}

export function RowActions({ post, onShowOnMap, onClose }: Props) {
  const go = useGo();
  const closingThen = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={post.title} onClose={onClose}>
      <LinkCard
        icon="map"
        title="Show on map"
        detail="See the way on foot"
        onPress={closingThen(() => onShowOnMap(post.id))}
      />
      <LinkCard
        icon="view-in-ar"
        title="Guide me"
        detail="Follow it through the camera"
        onPress={closingThen(() => go('ArScan', { guideTo: post.id }))}
      />
      <LinkCard
        icon="directions"
        title="Directions"
        detail="Open in your maps app"
        onPress={closingThen(() => openDirections(post, post.title))}
      />
    </Sheet>
  );
}
