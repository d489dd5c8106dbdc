import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { screenStyles } from '@/components/ui/Screen';
import { colors } from '@/constants/theme';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the whole app when it cannot run. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactNode {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ScrollView style={screenStyles.frame} contentContainerStyle={screenStyles.content}>
      <EmptyState
        icon="warning-outline"
        color={colors.warning}
        title={title}
        message={message}
        action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}
