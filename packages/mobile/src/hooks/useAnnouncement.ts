// Reads a message aloud to screen-reader users when it appears or changes.

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useAnnouncement(message: string | undefined): void {
  const navigation = useNavigation();

  useEffect(() => {
    // Screens under the top one stay mounted, and must stay quiet.
    if (message && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
