import type { Park } from '@park-guide/core';
import { useState } from 'react';
import { Body, Screen, Segments, Txt } from '../../common';
import { RecordChooser } from '../fields/RecordChooser';
import { EditingContext } from '../form/EditingContext';
import { useCalendar } from '../form/useCalendar';
import { useLeaveGuard } from '../useLeaveGuard';
import { GalleryPanel, ModelPanel, VideoPanel } from './panels';
import { ownerOf, useUploadQueue } from './useUploadQueue';

const HOLDERS = { posts: 'Post', exhibitions: 'Exhibition' };

/** A file is created by uploading it, so its "new" form only asks where it belongs. */
export function AddMedia({ park }: { park: Park }) {
  const calendar = useCalendar(park);
  const { queue, unsent } = useUploadQueue();
  const [{ resource, id }, setHolder] = useState({
    resource: 'posts' as keyof typeof HOLDERS,
    id: '',
  });
  useLeaveGuard(unsent);

  return (
    <Screen title="Add media" exit="close">
      <Body>
        <Txt tone="quiet">
          Each file belongs to a post or an exhibition, and is saved as soon as
          it is uploaded.
        </Txt>
        <Segments
          label="Belongs to"
          choices={HOLDERS}
          value={resource}
          onChange={next => setHolder({ resource: next, id: '' })}
        />
        <RecordChooser
          label={HOLDERS[resource]}
          resource={resource}
          value={id}
          onChange={next => setHolder({ resource, id: next })}
        />
        {id !== '' && (
          <EditingContext
            value={{ id, owner: ownerOf(resource, id), queue, calendar }}
          >
            <GalleryPanel />
            {resource === 'posts' && (
              <>
                <VideoPanel />
                <ModelPanel />
              </>
            )}
          </EditingContext>
        )}
      </Body>
    </Screen>
  );
}
