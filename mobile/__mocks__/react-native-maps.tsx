import { Component } from 'react';
import { View } from 'react-native';
import type {
  MapCircleProps,
  MapLocalTileProps,
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
  Region,
} from 'react-native-maps';

export default class MapView extends Component<MapViewProps> {
  region = this.props.initialRegion;

  componentDidMount() {
    void Promise.resolve().then(() => this.props.onMapReady?.());
  }

  animateToRegion(region: Region) {
    this.region = region;
  }

  render() {
    return <View {...this.props} />;
  }
}

export const Marker = (props: MapMarkerProps) => <View {...props} />;
export const Polyline = (props: MapPolylineProps) => <View {...props} />;
export const Circle = (props: MapCircleProps) => <View {...props} />;
export const LocalTile = (props: MapLocalTileProps) => <View {...props} />;
