import { useNavigation } from 'expo-router';
import { useRef } from 'react';

import { closeScreen } from './ScreenHeader';

/**
 * For a screen on which one tap saves and closes. The returned function closes it when `save`
 * resolves to true, and ignores further calls meanwhile, so a double tap closes one screen.
 */
export function useSaveAndClose(): (save: () => Promise<boolean>) => Promise<void> {
  const navigation = useNavigation();
  const isLockedRef = useRef(false);
  return async (save) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    const isSaved = await save();
    if (!isSaved) isLockedRef.current = false;
    else if (navigation.isFocused()) closeScreen();
  };
}
