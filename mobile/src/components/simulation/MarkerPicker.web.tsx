import { compareNames } from '@park-guide/core';
import { sectionKinds } from '../../config/kinds';
import { simulation } from '../../device/simulation.web';
import { useList } from '../../lib/lists';
import { layout } from '../../styles/layout';
import { TARGET } from '../../styles/theme';
import { KindDisc, Sheet, Touch, Txt } from '../common';

export function MarkerPicker({ onClose }: { onClose(): void }) {
  const posts = [...useList('posts').rows].sort((a, b) =>
    compareNames(a.title, b.title),
  );
  return (
    <Sheet title="Hold up a marker" onClose={onClose}>
      <Txt variant="small" tone="quiet">
        {posts.length > 0
          ? 'In the park, each post has a printed marker. Choose one to put in front of the camera.'
          : 'No posts yet, so there are no markers.'}
      </Txt>
      {posts.map(post => (
        <Touch
          key={post.id}
          label={`Marker of ${post.title}`}
          style={layout.wideRow}
          onPress={() => {
            simulation.hold(post.markerCode);
            onClose();
          }}
        >
          <KindDisc {...sectionKinds[post.section]} size={TARGET} />
          <Txt variant="strong" style={layout.fill}>
            {post.title}
          </Txt>
        </Touch>
      ))}
    </Sheet>
  );
}
