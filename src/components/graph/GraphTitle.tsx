import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/tokens';
import { useLibrary } from '@/contexts/LibraryContext';
import { useServiceContext } from '@/contexts/ServicesContext';
import { isDateField, isNumberField } from '@/domain/fieldTypes';
import { useGraphTitle } from '@/hooks/graph/useGraphTitle';
import { useAction } from '@/hooks/useAction';
import { updateLibraryViews } from '@/services/libraries';

const AXES = [
  { setting: 'graphYFieldId', title: 'Number to plot', isEligible: isNumberField },
  { setting: 'graphXFieldId', title: 'Date along the bottom', isEligible: isDateField },
] as const;

/** The graph's title, which opens a sheet for choosing its fields when the library has alternatives. */
export function GraphTitle(): ReactElement {
  const context = useServiceContext();
  const action = useAction();
  const title = useGraphTitle();
  const { library, fields } = useLibrary();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const selectField = (setting: (typeof AXES)[number]['setting'], fieldId: string): void => {
    setIsSheetVisible(false);
    if (fieldId === library[setting]) return;
    action.run(
      () => updateLibraryViews(context, library.id, { [setting]: fieldId }),
      'The graph’s field couldn’t be changed.',
    );
  };

  const titleText = (
    <AppText variant="label" color="onSurfaceVariant" numberOfLines={2} style={styles.title}>
      {title}
    </AppText>
  );
  const hasAlternatives = AXES.some(({ isEligible }) => fields.filter(isEligible).length > 1);
  if (!hasAlternatives) return <View style={styles.row}>{titleText}</View>;

  return (
    <>
      <Touchable
        aria-label={`${title}, choose fields`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.row}
      >
        {titleText}
        <Icon name="arrow-drop-down" />
      </Touchable>
      <BottomSheet title="Graph fields" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        {AXES.map(({ setting, title: axisTitle, isEligible }) => (
          <RowGroup key={setting} title={axisTitle}>
            {fields.filter(isEligible).map(({ id, label }) => (
              <RadioRow
                key={id}
                label={label}
                isChecked={id === library[setting]}
                onPress={() => selectField(setting, id)}
              />
            ))}
          </RowGroup>
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
