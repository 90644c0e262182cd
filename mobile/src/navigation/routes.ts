import type { Resource } from '@park-guide/core';
import type { RouteProp } from '@react-navigation/native';

/** Values with which a new record's form starts. */
export type Preset = Record<string, string>;

/** Every screen and its parameters, whichever navigator holds it. */
export type Routes = {
  ArScan: { guideTo?: string } | undefined;
  Street: undefined;
  CityHub: undefined;
  Shops: undefined;
  Exhibitions: undefined;
  Building: { id: string };
  ExhibitionDetail: { id: string };
  Park: undefined;
  Performances: undefined;
  ParkMap: { focus?: string } | undefined;
  More: undefined;
  SmartServices: undefined;
  Console: undefined;
  PostDetail: { id: string };
  Tabs: undefined;
  PhotoZone: { postId: string };
  ArGame: { postId: string; id: string };
  SignIn: undefined;
  RecordForm: { resource: Resource; id?: string; preset?: Preset };
  Holidays: undefined;
  Marker: { postId: string };
  MarkerSheet: undefined;
};

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}
