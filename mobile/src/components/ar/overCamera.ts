import { radius, space, TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { MAX_TEXT_SCALE } from './labelSizes';

export const ONE_LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_TEXT_SCALE,
};

/** What lies over the camera is opaque, and lifted off the picture by a shadow. */
export const useOverCamera = themed(palette => {
  const lifted = { boxShadow: `0 3px 12px -3px ${palette.scrim}` };
  return {
    lifted,
    panel: { ...lifted, borderRadius: space.lg, backgroundColor: palette.page },
    control: {
      minHeight: TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.button,
      backgroundColor: palette.stage,
    },
  };
});
