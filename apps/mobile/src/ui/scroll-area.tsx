import { space } from '@farm/shared/tokens';
import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Room for a field's hint or error. */
const BELOW_FIELD = space.huge;

/** Scrolls, and brings the field being typed in above the keyboard, which iOS does not do itself. */
export function ScrollArea(props: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, tall) => {
        const top = Math.min(y, y + tall + BELOW_FIELD - shown.current.height);
        if (top > shown.current.top) scroller.current?.scrollTo({ y: top });
      });
    });
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height)}
      {...props}
    />
  );
}
