import {
  countOf,
  type Facility,
  type FacilityKind,
  type Walk,
} from '@park-guide/core';
import { facilityKinds } from '../../config/kinds';
import { openDirections } from '../../device/links';
import { Button, KindDisc } from '../common';
import { PlaceCard } from './PlaceCard';

const capacityUnits: Record<FacilityKind, string> = {
  parking: 'space',
  ev_charging: 'charging point',
  toilet: 'cubicle',
};

interface Props {
  facility: Facility;
  walk: Walk | undefined;
  onClose(): void;
}

export function FacilityCard({ facility, walk, onClose }: Props) {
  const { name, capacity } = facility;
  const kind = facilityKinds[facility.kind];
  const detail =
    capacity === null
      ? kind.label
      : `${kind.label} · ${countOf(capacity, capacityUnits[facility.kind])}`;
  return (
    <PlaceCard
      name={name}
      emblem={<KindDisc {...kind} />}
      place={facility}
      walk={walk}
      detail={detail}
      onClose={onClose}
    >
      <Button
        label="Directions"
        icon="directions"
        onPress={() => openDirections(facility, name)}
      />
    </PlaceCard>
  );
}
