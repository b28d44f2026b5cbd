import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Scrolls a page that starts under the status bar until one of its children clears the keyboard.
 * The library's own scroll view cannot be used, as the pull gesture needs a bare ScrollView.
 */
export function useKeepAboveKeyboard() {
  const scrollRef = useRef<ScrollView>(null);
  const [childBottom, setChildBottom] = useState(0);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const visibleHeight = useWindowDimensions().height - useSafeAreaInsets().top - keyboardHeight;
  const covered = keyboardHeight > 0 ? childBottom - visibleHeight : 0;

  useEffect(() => {
    if (covered > 0) scrollRef.current?.scrollTo({ y: covered });
  }, [covered]);

  const onChildLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setChildBottom(layout.y + layout.height);
  return { scrollRef, onChildLayout, keyboardHeight };
}
