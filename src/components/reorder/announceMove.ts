import { AccessibilityInfo } from 'react-native';

export function announceMove(toIndex: number, itemCount: number): void {
  AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${itemCount}`);
}
