import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';

export function FirstCruisePrompt(): ReactNode {
  return (
    <View style={styles.container}>
      <Card isFlush>
        <View style={styles.illustration}>
          <ShipBackdrop shipClass="Oasis" hasShip={false} />
          <ProgressRing fraction={0.7} size={104} strokeWidth={8}>
            <Icon name="boat" size={40} color={colors.text} />
          </ProgressRing>
        </View>
        <View style={styles.content}>
          <Text role="heading" variant="heading" isCentered>
            Add your first cruise.
          </Text>
          <Text color={colors.textSecondary} isCentered>
            Log points on board to see your tier and the cabins it unlocks. No signal needed.
          </Text>
          <Button
            label="Add a cruise"
            icon="add"
            onPress={() => router.navigate('/cruise-form')}
            style={styles.button}
          />
        </View>
      </Card>
      <Button
        label="Browse sailings first"
        variant="plain"
        onPress={() => router.navigate('/sailings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  illustration: { alignItems: 'center', paddingTop: spacing.xl, paddingBottom: spacing.xxl },
  content: { gap: spacing.sm, padding: spacing.lg },
  button: { marginTop: spacing.md },
});
