import { RecordScreen } from '../components/common';
import { MarkerTools } from '../components/markers/MarkerTools';
import { EditorGate } from '../components/editor/EditorGate';
import { useDrafts } from '../lib/writes';
import type { ScreenProps } from '../navigation/routes';

export function MarkerScreen({ route }: ScreenProps<'Marker'>) {
  const posts = useDrafts('posts');
  return (
    <EditorGate title="Marker">
      {() => (
        <RecordScreen
          list={posts}
          id={route.params.postId}
          titleOf={() => 'Marker'}
        >
          {post => <MarkerTools post={post} />}
        </RecordScreen>
      )}
    </EditorGate>
  );
}
