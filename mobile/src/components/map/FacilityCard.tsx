import {
  countOf,
  type Facility,
  type FacilityKind,
  type Walk,
} from '@park-guide/core';
import { facilityKinds } from '../../config/kinds';
import { openDirections } from '../../device/links';
import { Button } from '../common';
import { HowFar } from './HowFar';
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
    <PlaceCard name={name} kind={kind} detail={detail} onClose={onClose}>
      <HowFar place={facility} walk={walk} />
      <Button
        label="Directions"
        icon="directions"
        onPress={() => openDirections(facility, name)}
      />
    </PlaceCard>
  );
}
