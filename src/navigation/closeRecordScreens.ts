import type { ScreenProps } from './routes';

/** Closes the record editor, and the record's detail screen when the editor was opened from it. */
export function closeRecordScreens(navigation: ScreenProps<'RecordEditor'>['navigation']): void {
  // The user can leave the editor during a slow save.
  if (!navigation.isFocused()) return;
  const previousRoute = navigation.getState().routes.at(-2);
  navigation.pop(previousRoute?.name === 'RecordDetail' ? 2 : 1);
}
