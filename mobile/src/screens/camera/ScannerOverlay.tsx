import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { createStyleHook, radii, space } from '../../theme';

const frameRadius = radii.sheet;

/** 70% opacity, at which text keeps a contrast above 4.5:1 over a white scene. */
const scrimAlphaHex = 'B3';

interface ScannerOverlayProps {
  header: ReactNode;
  footer: ReactNode;
  isScanned: boolean;
}

/** Dims the camera preview around a frame that shows where to hold the barcode. */
export function ScannerOverlay({ header, footer, isScanned }: ScannerOverlayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={[styles.scrim, styles.topScrim]}>{header}</View>
      <View style={styles.frameRow}>
        <View style={styles.scrim} />
        <View style={styles.frame}>
          <View style={styles.cornerScrim} />
          <View style={styles.frameOutline} />
          {isScanned && <IconTile icon="check" tone="secondary" size={72} shape="circle" />}
        </View>
        <View style={styles.scrim} />
      </View>
      <View style={[styles.scrim, styles.bottomScrim]}>
        <Text align="center" style={styles.hint}>
          {t(isScanned ? 'camera.scanner.scanned' : 'camera.scanner.hint')}
        </Text>
        {footer}
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flexGrow: 1, backgroundColor: colors.background + scrimAlphaHex },
  topScrim: { paddingBottom: space.xxl },
  bottomScrim: { justifyContent: 'space-between' },
  frameRow: { flexDirection: 'row', height: 190, flexShrink: 1 },
  frame: {
    width: '80%',
    maxWidth: 360,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // The frame clips this border, which leaves only the part outside its rounded corners.
  cornerScrim: {
    position: 'absolute',
    inset: -frameRadius,
    borderWidth: frameRadius,
    borderRadius: 2 * frameRadius,
    borderColor: colors.background + scrimAlphaHex,
  },
  frameOutline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: frameRadius,
    borderColor: colors.secondary,
  },
  hint: { paddingHorizontal: space.lg, paddingTop: space.xl },
}));
