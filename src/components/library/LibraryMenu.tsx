import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { SummarySheet } from '@/components/summary/SummarySheet';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { FIELD_TYPE_DEFINITIONS, isDateField } from '@/domain/fieldTypes';
import { findField } from '@/domain/fieldValues';
import { isGroupableField } from '@/domain/viewState';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import { useViewState } from '@/hooks/useViewState';
import { hasPassword, lockLibrary } from '@/services/locks/lockSession';

interface LibraryMenuProps {
  libraryView: LibraryView;
  onStartSelection: () => void;
}

/** The header's menu button, with the sheets that it leads to. */
export function LibraryMenu({
  libraryView: { view, query, matchCount },
  onStartSelection,
}: LibraryMenuProps): ReactElement {
  const context = useServiceContext();
  const navigation = useNavigation();
  const { library, fields } = useLibrary();
  const { viewState, updateViewState } = useViewState();
  const [openSheet, setOpenSheet] = useState<'menu' | 'group' | 'summary' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const groupFieldId = viewState?.groupFieldId ?? null;
  const groupOptions = fields.filter(isGroupableField).map((field) => ({
    value: field.id,
    label: field.label,
    icon: FIELD_TYPE_DEFINITIONS[field.type].icon,
    description: isDateField(field) ? 'By month' : undefined,
  }));
  const canSelect = (view === 'list' || view === 'imageList') && Boolean(matchCount);

  const lockAndLeave = (): void => {
    navigation.goBack();
    lockLibrary(context, library.id);
  };

  return (
    <>
      <IconButton icon="more-vert" label="Library menu" onPress={() => setOpenSheet('menu')} />
      <MenuSheet
        title={library.name}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        items={[
          canSelect && { label: 'Select entries', icon: 'check-circle-outline', onSelect: onStartSelection },
          view === 'list' &&
            groupOptions.length > 0 && {
              label: 'Group by',
              icon: 'segment',
              description: findField(fields, groupFieldId)?.label,
              onSelect: () => setOpenSheet('group'),
            },
          { label: 'Summary', icon: 'functions', onSelect: () => setOpenSheet('summary') },
          hasPassword(library) && { label: 'Lock now', icon: 'lock-outline', onSelect: lockAndLeave },
          {
            label: 'Library settings',
            icon: 'settings',
            onSelect: () => navigation.navigate('LibrarySettings', { libraryId: library.id }),
          },
        ]}
      />
      <OptionSheet
        title="Group by"
        options={[{ value: null, label: 'No groups', icon: 'block' }, ...groupOptions]}
        value={groupFieldId}
        onChange={(fieldId) => updateViewState({ groupFieldId: fieldId })}
        isVisible={openSheet === 'group'}
        onClose={closeSheet}
      />
      <SummarySheet
        criteria={{ filters: query.filters, searchText: query.searchText }}
        isVisible={openSheet === 'summary'}
        onClose={closeSheet}
      />
    </>
  );
}
