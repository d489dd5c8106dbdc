import type { IconName } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import type { ChangeKind } from '@/lib/domain/decisions/tier-comparison';

export const CHANGE_APPEARANCES: Record<
  ChangeKind,
  { label: string; icon: IconName; color: string }
> = {
  added: { label: 'Added', icon: 'add', color: colors.success },
  removed: { label: 'Removed', icon: 'remove', color: colors.warning },
  upgraded: { label: 'Upgraded', icon: 'arrow-up', color: colors.success },
  downgraded: { label: 'Downgraded', icon: 'arrow-down', color: colors.warning },
  second_guest: { label: 'Second guest added', icon: 'people', color: colors.success },
  unchanged: { label: 'Unchanged', icon: 'reorder-two', color: colors.textSecondary },
};
