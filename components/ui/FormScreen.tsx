import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { Button } from './Button';
import { ScreenFooter, ScreenFrame, screenStyles } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { FormScrollContext } from './use-field-scroll';

interface FormBodyProps {
  children: ReactNode;
  submitLabel?: string;
  onSubmit(): Promise<void>;
}

/** A component of its own, so that it reads the insets of the enclosing `ScreenFrame`. */
function FormBody({ children, submitLabel = 'Save', onSubmit }: FormBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);

  function scrollTo(y: number): void {
    scrollViewRef.current?.scrollTo({ y: y - spacing.sm, animated: !isMotionReduced });
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        // The iOS number pad has no key that closes it.
        keyboardDismissMode="on-drag"
        contentContainerStyle={[screenStyles.content, { paddingBottom: spacing.xl }]}
      >
        <FormScrollContext value={scrollTo}>{children}</FormScrollContext>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: Math.max(insets.bottom - spacing.md, 0) }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <Button label={submitLabel} onPress={onSubmit} />
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

/** A modal form whose submit button stays above the keyboard. */
export function FormScreen({
  title,
  subtitle,
  actions,
  ...body
}: FormBodyProps & Omit<ScreenHeaderProps, 'isModal'>): ReactNode {
  return (
    <ScreenFrame>
      <ScreenHeader title={title} subtitle={subtitle} actions={actions} isModal />
      <FormBody {...body} />
    </ScreenFrame>
  );
}
