import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

interface NoteLineProps {
  icon: IconName;
  text: string;
  color?: string;
}

export function NoteLine({ icon, text, color = colors.textSecondary }: NoteLineProps): ReactNode {
  return (
    <Row gap={10} style={styles.note}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="detail" color={color}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start' },
});
