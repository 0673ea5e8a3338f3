import { type ReactElement, useState } from 'react';

import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { VIEWS } from '@/constants/views';
import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { FIELD_TYPE_DEFINITIONS, isDateField, isNumberField } from '@/domain/fieldTypes';
import { isViewAvailable } from '@/domain/viewState';
import { useAction } from '@/hooks/useAction';
import { type LibraryViewSettings, updateLibraryViews } from '@/services/libraries';
import type { Field } from '@/types/field';
import type { IconName } from '@/types/icon';
import { VIEW_TYPES } from '@/types/library';

interface ViewSettingRowsProps {
  /** Called from the row of a view that lacks its fields. */
  onEditFields: () => void;
}

interface SettingRowProps<Name extends keyof LibraryViewSettings> {
  name: Name;
  label: string;
  icon: IconName;
  options: SheetOption<LibraryViewSettings[Name]>[];
}

function SettingRow<Name extends keyof LibraryViewSettings>(props: SettingRowProps<Name>): ReactElement {
  const { name, label, icon, options } = props;
  const context = useServiceContext();
  const { library } = useLibrary();
  const action = useAction();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const settings: LibraryViewSettings = library;

  const saveSetting = (value: LibraryViewSettings[Name]): void =>
    action.run(
      () => updateLibraryViews(context, library.id, { [name]: value }),
      'The setting couldn’t be saved. Try again.',
    );

  return (
    <>
      <Row
        label={label}
        icon={icon}
        value={options.find((option) => option.value === settings[name])?.label}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={label}
        options={options}
        value={settings[name]}
        isVisible={isSheetVisible}
        onChange={saveSetting}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function toFieldOption({ id, label, type }: Field): SheetOption<string> {
  return { value: id, label, icon: FIELD_TYPE_DEFINITIONS[type].icon };
}

export function ViewSettingRows({ onEditFields }: ViewSettingRowsProps): ReactElement {
  const { fields } = useLibrary();
  const views = VIEW_TYPES.filter((view) => isViewAvailable(view, fields));
  const viewOptions = views.map((view) => ({ value: view, ...VIEWS[view] }));
  const dateOptions = fields.filter(isDateField).map(toFieldOption);
  const numberOptions = fields.filter(isNumberField).map(toFieldOption);
  const hasGraph = views.includes('graph');

  return (
    <RowGroup title="Views">
      <SettingRow name="defaultView" label="Default view" icon="visibility" options={viewOptions} />
      {views.includes('calendar') ? (
        <SettingRow
          name="calendarFieldId"
          label="Calendar date"
          icon="calendar-month"
          options={dateOptions}
        />
      ) : (
        <Row
          label="Calendar"
          icon="calendar-month"
          description="Needs a date field"
          hasChevron
          onPress={onEditFields}
        />
      )}
      {hasGraph && (
        <SettingRow name="graphXFieldId" label="Graph date" icon="swap-horiz" options={dateOptions} />
      )}
      {hasGraph ? (
        <SettingRow name="graphYFieldId" label="Graph number" icon="show-chart" options={numberOptions} />
      ) : (
        <Row
          label="Graph"
          icon="show-chart"
          description="Needs a date and a number field"
          hasChevron
          onPress={onEditFields}
        />
      )}
    </RowGroup>
  );
}
