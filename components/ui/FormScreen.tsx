import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { Button } from './Button';
import { ScreenFooter, ScreenFrame, screenStyles } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface FormScreenProps extends Omit<ScreenHeaderProps, 'isModal'> {
  children: ReactNode;
  submitLabel?: string;
  onSubmit(): Promise<void>;
}

/** A modal form whose submit button stays above the keyboard. */
export function FormScreen({
  children,
  submitLabel = 'Save',
  onSubmit,
  ...header
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame>
      <ScreenHeader {...header} isModal />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenStyles.content, { paddingBottom: spacing.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: Math.max(insets.bottom - spacing.md, 0) }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <Button label={submitLabel} onPress={onSubmit} />
        </ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
