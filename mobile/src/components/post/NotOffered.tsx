import { useList } from '../../lib/lists';
import { ListNotice, Notice } from '../common';

/** For an activity whose records are still loading, or have been withdrawn. */
export function NotOffered() {
  const waitingFor = [
    useList('posts'),
    useList('media'),
    useList('ar-games'),
  ].find(({ state }) => state !== 'ready');
  return waitingFor ? (
    <ListNotice list={waitingFor} />
  ) : (
    <Notice
      icon="search-off"
      title="This is no longer in the guide"
      message="Close this screen to see what is."
    />
  );
}
