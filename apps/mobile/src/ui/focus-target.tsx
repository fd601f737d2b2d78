import {
  useEffect,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { FOCUS_TARGET_PROPS, moveFocus } from '@/platform/accessibility';

/**
 * Takes keyboard and screen-reader focus on mount and when `focusKey` changes. Use it around text
 * that replaces the control that was just pressed. It must not contain controls.
 */
export function FocusTarget({
  focusKey,
  children,
}: PropsWithChildren<{ focusKey?: string | number }>): ReactNode {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (viewRef.current) moveFocus(viewRef.current);
  }, [focusKey]);
  return (
    <View ref={viewRef} {...FOCUS_TARGET_PROPS} style={{ outlineWidth: 0, outlineStyle: 'solid' }}>
      {children}
    </View>
  );
}
