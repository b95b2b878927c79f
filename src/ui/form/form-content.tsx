import { useCallback, useRef, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import { PAGE_GUTTER } from '../theme';
import { ScrollToViewContext } from './field';
import { FocusOrderProvider } from './focus-order';

interface FormContentProps extends Pick<ViewProps, 'style' | 'children'> {
  /** The scroll view that holds this content. */
  scrollRef: RefObject<{ scrollTo: (offset: { y: number }) => void } | null>;
}

/** Gives the fields inside it a focus order, and scrolls to the first one that has an error. */
export function FormContent({ scrollRef, style, children }: FormContentProps) {
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback(
    (view: View) => {
      if (contentRef.current)
        view.measureLayout(contentRef.current, (_left, top) => scrollRef.current?.scrollTo({ y: top - PAGE_GUTTER }));
    },
    [scrollRef],
  );
  return (
    <View ref={contentRef} collapsable={false} style={style}>
      <ScrollToViewContext value={scrollToView}>
        <FocusOrderProvider>{children}</FocusOrderProvider>
      </ScrollToViewContext>
    </View>
  );
}
