import type { Exhibition } from '@park-guide/core';
import { exhibitionKinds, type Kind } from '../../config/kinds';

const UNSORTED: Kind = { label: 'Exhibition', icon: 'museum' };

export const kindOf = ({ kind }: Exhibition) =>
  kind ? exhibitionKinds[kind] : UNSORTED;
