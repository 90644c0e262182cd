import { formatDistance } from '@park-guide/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Position } from '../../context/PositionContext';
import { layout } from '../../styles/layout';
import { space, TARGET } from '../../styles/theme';
import { usePalette } from '../../styles/themed';
import { Icon, Touch, Txt } from '../common';
import { MAX_TEXT_SCALE } from './labelSizes';
import { useOverCamera } from './overCamera';

function Hint({
  picture,
  title,
  advice,
  children,
}: PropsWithChildren<{ picture: ReactNode; title: string; advice?: string }>) {
  const { control } = useOverCamera();
  return (
    <View role="status" aria-live="polite" style={[control, styles.hint]}>
      {picture}
      <View style={[layout.shrink, styles.words]}>
        <Txt
          variant="label"
          tone="onStage"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {title}
        </Txt>
        {advice && (
          <Txt
            variant="caption"
            tone="onStage"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {advice}
          </Txt>
        )}
      </View>
      {children}
    </View>
  );
}

function FigureOfEight() {
  const { brand, stage, onStage } = usePalette();
  return (
    <Svg
      width={64}
      height={40}
      fill="none"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Path
        d="M32 20C24 4 4 6 4 20S24 36 32 20S60 6 60 20S40 36 32 20M14 26.5L18.5 31L14 35.5"
        stroke={brand}
      />
      <Rect
        x={42}
        y={2}
        width={11}
        height={18}
        rx={2.5}
        fill={stage}
        stroke={onStage}
        transform="rotate(14 47 11)"
      />
    </Svg>
  );
}

interface Props {
  needsCalibration: boolean;
  position: Position;
}

/** The weightiest reason to doubt the labels, if there is one. */
export function AccuracyHint({
  needsCalibration,
  position: { fix, quality },
}: Props) {
  if (needsCalibration) {
    return (
      <Hint
        picture={<FigureOfEight />}
        title="Calibrate compass"
        advice="Wave the phone in a figure of eight, away from railings and cars."
      />
    );
  }
  if (!fix || quality === 'good') {
    return null;
  }
  const picture = <Icon name="location-searching" tone="brand" />;
  return quality === 'old' ? (
    <Hint
      picture={picture}
      title="Location is out of date"
      advice="Labels are from where you last were. Move under open sky."
    />
  ) : (
    <Hint
      picture={picture}
      title={`Approximate location, ±${formatDistance(fix.accuracyM)}`}
      advice="Allow precise location, or move under open sky."
    />
  );
}

export function AlignedHint({
  byDeg,
  onReset,
}: {
  byDeg: number;
  onReset(): void;
}) {
  return (
    <Hint
      picture={<Icon name="swap-horiz" tone="brand" />}
      title={`Labels moved by ${Math.abs(byDeg)}°`}
    >
      <Touch label="Reset labels" onPress={onReset} style={styles.reset}>
        <Txt
          variant="button"
          tone="brand"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          Reset
        </Txt>
      </Touch>
    </Hint>
  );
}

export function CheckingHint() {
  return (
    <View style={styles.floating}>
      <Hint
        picture={<Icon name="qr-code-scanner" tone="brand" />}
        title="Checking marker…"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    maxWidth: '92%',
    gap: 12,
    paddingHorizontal: space.md,
    borderRadius: space.lg,
  },
  words: { paddingVertical: space.sm },
  reset: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  floating: {
    position: 'absolute',
    top: '25%',
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
