import type { Post } from '@park-guide/core';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { markerColors } from '../../styles/markerColors';
import { themed, usePalette } from '../../styles/themed';
import { Txt } from '../common';
import { FIELD, MARKER, MarkerFrame } from './MarkerFrame';

/** Eight characters fit the smallest QR code, 21 modules a side, at its strongest error correction. */
const MODULE = 7;
const CODE_SIDE = 21 * MODULE;
const QUIET_ZONE = 4 * MODULE;

function titleSize({ length }: string) {
  const fontSize = Math.max(
    12,
    Math.min(22, Math.floor(108 / Math.sqrt(length))),
  );
  return { fontSize, lineHeight: Math.round(fontSize * 1.25) };
}

/** A post's marker as it is printed. `ref` is the view to capture. */
export function MarkerCard({ post, ref }: { post: Post; ref: Ref<View> }) {
  const styles = useStyles();
  const { ink, paper } = usePalette();
  const { title, markerCode, markerDesign } = post;
  const color = markerColors[markerDesign].text;
  return (
    <View
      accessible
      role="img"
      aria-label={`Marker of ${title}, code ${[...markerCode].join(' ')}`}
      style={styles.edge}
    >
      <View ref={ref} collapsable={false} style={styles.card}>
        <View style={StyleSheet.absoluteFill}>
          <MarkerFrame design={markerDesign} />
        </View>
        <View style={styles.heading}>
          <Txt
            variant="heading"
            centred
            allowFontScaling={false}
            style={[titleSize(title), { color }]}
          >
            {title}
          </Txt>
          <Txt
            variant="caption"
            centred
            allowFontScaling={false}
            style={{ color }}
          >
            Scan with the Park Guide app
          </Txt>
        </View>
        <View style={styles.code}>
          <QRCode
            value={markerCode}
            size={CODE_SIDE}
            ecl="H"
            color={ink}
            backgroundColor={paper}
          />
        </View>
        <Txt
          variant="strong"
          tone="ink"
          centred
          allowFontScaling={false}
          style={styles.letters}
        >
          {markerCode}
        </Txt>
      </View>
    </View>
  );
}

const useStyles = themed(palette => ({
  edge: { alignSelf: 'center', borderWidth: 1, borderColor: palette.border },
  card: { ...MARKER, backgroundColor: palette.paper },
  heading: {
    height: FIELD.y,
    justifyContent: 'center',
    gap: 2,
    paddingTop: 6,
    paddingHorizontal: 22,
  },
  code: {
    position: 'absolute',
    left: FIELD.x + QUIET_ZONE,
    top: FIELD.y + QUIET_ZONE,
  },
  letters: {
    position: 'absolute',
    left: FIELD.x,
    top: FIELD.y + CODE_SIDE + 2 * QUIET_ZONE - 2,
    width: FIELD.width,
    fontSize: 20,
    lineHeight: 24,
    letterSpacing: 3,
  },
}));
