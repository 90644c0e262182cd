import type { Resource } from '@park-guide/core';
import { nouns } from '../../config/nouns';
import { useAccount } from '../../lib/account';
import type { Preset } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { Button } from './Button';

/** The way out of an empty list, shown to editors only. */
export function CreateFirstButton({
  resource,
  preset,
}: {
  resource: Resource;
  preset?: Preset;
}) {
  const go = useGo();
  return useAccount().isEditor ? (
    <Button
      label={`Create first ${nouns[resource].one}`}
      icon="add"
      onPress={() => go('RecordForm', { resource, preset })}
    />
  ) : null;
}
