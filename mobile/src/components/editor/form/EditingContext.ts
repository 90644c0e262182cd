import { createContext, useContext } from 'react';
import type { Owner, UploadQueue } from '../../../lib/uploads';
import type { Calendar } from './field';

export interface Editing {
  /** Unset until the record is first saved. */
  id?: string;
  /** Set once a post or an exhibition is there to hold files. */
  owner?: Owner;
  queue: UploadQueue;
  calendar: Calendar;
}

export const EditingContext = createContext<Editing | null>(null);

export function useEditing(): Editing {
  const editing = useContext(EditingContext);
  if (!editing) {
    throw new Error('useEditing needs a form above it');
  }
  return editing;
}
