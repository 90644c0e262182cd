import type { MapMargins, ZoomRange } from '@park-guide/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { space, TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { IconButton, Txt } from '../common';

/** Room for the buttons, the foot, and a selected pin standing on the top edge. */
export const marginsOf = (
  hasButtons: boolean,
  hasSelection: boolean,
  footHeight: number,
): MapMargins => ({
  top: hasSelection ? TARGET + space.md : space.lg,
  right: space.lg + (hasButtons ? TARGET + space.sm : 0),
  bottom: space.md + footHeight,
  left: space.lg,
});

interface ButtonsProps {
  zoom: number;
  range: ZoomRange;
  hasVisitor: boolean;
  following: boolean;
  zoomBy(steps: number): void;
  recentre(): void;
}

export function MapButtons({
  zoom,
  range,
  hasVisitor,
  following,
  zoomBy,
  recentre,
}: ButtonsProps) {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      <View style={styles.zoom}>
        <IconButton
          icon="add"
          label="Zoom in"
          disabled={zoom >= range.maxZoom}
          onPress={() => zoomBy(1)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          disabled={zoom <= range.minZoom}
          onPress={() => zoomBy(-1)}
        />
      </View>
      <IconButton
        floating
        icon={hasVisitor ? 'my-location' : 'center-focus-strong'}
        label={hasVisitor ? 'Recentre on me' : 'Recentre on the park'}
        tone={following ? 'onBrand' : 'brandText'}
        style={following && styles.following}
        onPress={recentre}
      />
    </View>
  );
}

/** The credit that the map's licence asks for, riding on top of any card. */
export function MapFoot({
  onHeight,
  children,
}: PropsWithChildren<{ onHeight(dp: number): void }>) {
  const styles = useStyles();
  return (
    <View
      style={styles.foot}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && onHeight(layout.height)
      }
    >
      <Txt
        variant="caption"
        tone="quiet"
        maxFontSizeMultiplier={1.2}
        style={styles.credit}
      >
        © OpenStreetMap contributors
      </Txt>
      {children}
    </View>
  );
}

const useStyles = themed(palette => ({
  buttons: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  zoom: {
    borderRadius: TARGET / 2,
    backgroundColor: palette.page,
    boxShadow: `0 0 0 1px ${palette.border}`,
  },
  following: { backgroundColor: palette.brand, borderColor: palette.brand },
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '68%',
    gap: space.xs,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  credit: {
    alignSelf: 'flex-end',
    paddingHorizontal: 6,
    borderRadius: space.sm,
    backgroundColor: palette.page,
  },
}));
