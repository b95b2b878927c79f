import { useRef, useState, type ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardGuard } from '../form/discard-guard';
import { FormContent } from '../form/form-content';
import { SubmissionGuard } from '../form/submission-guard';
import { FormActions, type FormActionProps } from '../form/submit-button';
import { Header, type HeaderProps } from '../header/header';
import { PAGE_GUTTER } from '../theme';
import { Footer, Screen } from './screen';

// Room under the focused field for its error text.
const FIELD_CLEARANCE = 48;

interface FormScreenProps<Values extends FieldValues, Output> extends HeaderProps, FormActionProps {
  control: Control<Values, unknown, Output>;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  title,
  subtitle,
  actions,
  control,
  children,
  ...actionProps
}: FormScreenProps<Values, Output>) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen header={<Header title={title} subtitle={subtitle} actions={actions} />}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <FormContent scrollRef={scrollRef} style={styles.content}>
          {children}
        </FormContent>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <Footer>
          <FormActions control={control} {...actionProps} />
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
