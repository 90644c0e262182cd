import { nouns } from '../../config/nouns';
import { useAccount } from '../../lib/account';
import type { List } from '../../lib/lists';
import type { Preset } from '../../navigation/routes';
import { Button } from './Button';
import { CreateFirstButton } from './CreateFirstButton';
import { Notice } from './Notice';

/** Why a list has nothing to show: it is loading, could not load, or is empty. */
export function ListNotice({
  list,
  preset,
}: {
  list: List<unknown>;
  preset?: Preset;
}) {
  const { isEditor } = useAccount();
  const { resource, state, refresh } = list;
  const { many } = nouns[resource];

  if (state === 'loading') {
    return <Notice title={`Loading ${many}…`} />;
  }
  if (state === 'failed') {
    return (
      <Notice
        icon="cloud-off"
        title={`Can't load ${many}`}
        message="Check your connection. Once loaded, they stay on this device."
      >
        <Button label="Try again" icon="refresh" onPress={refresh} />
      </Notice>
    );
  }
  return (
    <Notice
      icon="park"
      title={`No ${many} yet`}
      message={
        isEditor
          ? 'Visitors see what you publish here.'
          : 'The park has not published any. Check back soon.'
      }
    >
      <CreateFirstButton resource={resource} preset={preset} />
    </Notice>
  );
}
