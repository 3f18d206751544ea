import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../theme';

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field in view when the keyboard shrinks the sheet, which iOS does not do. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<HostInstance | null>(null);

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    if (content.current) {
      focusedField.current?.measureLayout(content.current, (_left, top, _width, height) => {
        // The margin leaves room for the field's hint or error.
        const y = top + height + spacing.xl - nativeEvent.layout.height;
        scrollView.current?.scrollTo({ y: Math.max(0, y), animated: false });
      });
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedField}
    >
      <View
        ref={content}
        collapsable={false}
        onFocus={event => (focusedField.current = event.target as HostInstance)}
        onBlur={() => (focusedField.current = null)}
        style={contentStyle}
      >
        {children}
      </View>
    </ScrollView>
  );
}
