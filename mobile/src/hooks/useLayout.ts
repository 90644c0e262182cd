import { useCallback, useState } from 'react';
import {
  Dimensions,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';

/** A view's rectangle, and the `onLayout` that measures it. The window's until then. */
export function useLayout() {
  const [layout, setLayout] = useState<LayoutRectangle>(() => {
    const { width, height } = Dimensions.get('window');
    return { x: 0, y: 0, width, height };
  });
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    // A browser measures a screen that is behind another as empty.
    if (nativeEvent.layout.width > 0) {
      setLayout(nativeEvent.layout);
    }
  }, []);
  return [layout, onLayout] as const;
}
