import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shownToast } from '../../lib/prompts';
import { useStore } from '../../lib/store';
import { layout } from '../../styles/layout';
import { radius, space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Icon, Txt } from '../common';

const SHOWN_MS = { info: 3000, error: 6000 };

/** Under the heading, where neither the keyboard nor the tab bar covers it. */
export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useStore(shownToast);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(
        () => shownToast.set(null),
        SHOWN_MS[toast.tone],
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const failed = toast.tone === 'error';
  const tone = failed ? 'onAccent' : 'page';
  return (
    <View
      role="alert"
      style={[layout.row, styles.toast, failed && styles.failed, { top }]}
    >
      <Icon name={failed ? 'error-outline' : 'info-outline'} tone={tone} />
      <Txt variant="label" tone={tone} style={layout.fill}>
        {toast.message}
      </Txt>
    </View>
  );
}

const useStyles = themed(palette => ({
  toast: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    marginTop: 68,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
  failed: { backgroundColor: palette.dangerFill },
}));
