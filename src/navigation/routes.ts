import type { StackScreenProps } from '@react-navigation/stack';

interface LibraryParams {
  libraryId: string;
}

export type PasswordMode = 'set' | 'suggest' | 'change' | 'remove';

// A type alias, since React Navigation needs the implicit index signature that an interface lacks.
export type RouteParams = {
  Home: undefined;
  Search: undefined;
  AppSettings: undefined;
  NewLibrary: undefined;
  CreateLibrary: { templateKey: string | null };
  ImportLibrary: undefined;
  Backup: undefined;
  Restore: undefined;
  // These routes are wrapped in LibraryGate.
  Library: LibraryParams;
  LibrarySettings: LibraryParams;
  EditFields: LibraryParams;
  DuplicateLibrary: LibraryParams;
  /** `suggest` sets a first password, and offers "Not now". */
  LibraryPassword: LibraryParams & { mode: PasswordMode };
  RecentlyDeleted: LibraryParams;
  ImportRecords: LibraryParams;
  ExportRecords: LibraryParams;
  RecordDetail: LibraryParams & { recordId: string };
  /** A new record when `recordId` is absent; `day` prefills the library's calendar field. */
  RecordEditor: LibraryParams & { recordId?: string; day?: string };
};

export type ScreenProps<RouteName extends keyof RouteParams> = StackScreenProps<RouteParams, RouteName>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RouteParams {}
  }
}
