import { useCallback, useRef, useState, type ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardGuard } from '../form/discard-guard';
import { ScrollToViewContext } from '../form/field';
import { FocusOrderProvider } from '../form/focus-order';
import { SubmissionGuard } from '../form/submission-guard';
import { FormError, SubmitButton, type SubmitProps } from '../form/submit-button';
import { Header, type HeaderProps } from '../header/header';
import { Column, Row } from '../layout';
import { PAGE_GUTTER } from '../theme';
import { Footer, Screen } from './screen';

// Room under the focused field for its error text.
const FIELD_CLEARANCE = 48;

interface FormScreenProps<Values extends FieldValues, Output> extends HeaderProps, SubmitProps {
  control: Control<Values, unknown, Output>;
  /** A button to the left of the submit button. */
  secondaryButton?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  title,
  subtitle,
  actions,
  control,
  secondaryButton,
  children,
  ...submit
}: FormScreenProps<Values, Output>) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current)
      view.measureLayout(contentRef.current, (_left, top) => scrollRef.current?.scrollTo({ y: top - PAGE_GUTTER }));
  }, []);

  return (
    <Screen header={<Header title={title} subtitle={subtitle} actions={actions} />}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToViewContext value={scrollToView}>
            <FocusOrderProvider>{children}</FocusOrderProvider>
          </ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <Footer>
          <FormError control={control} />
          <Row align="stretch">
            {secondaryButton}
            <Column grow>
              <SubmitButton control={control} {...submit} />
            </Column>
          </Row>
        </Footer>
      </KeyboardStickyView>
      <DiscardGuard control={control} />
      <SubmissionGuard control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: PAGE_GUTTER, gap: 12 },
});
