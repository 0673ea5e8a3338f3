import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/tokens';
import { usePlatform } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/contexts/ThemeContext';

import { CheckboxMark } from './CheckboxMark';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface SelectionRowProps extends Pick<RowProps, 'label' | 'description' | 'value' | 'icon' | 'disabled'> {
  isChecked: boolean;
  onPress: () => void;
}

function SelectionRow({ isChecked, onPress, ...rowProps }: SelectionRowProps & RowProps): ReactElement {
  const { haptics } = usePlatform();
  const handlePress = (): void => {
    haptics.playSelection();
    onPress();
  };
  return <Row aria-checked={isChecked} onPress={handlePress} {...rowProps} />;
}

export function CheckboxRow(props: SelectionRowProps): ReactElement {
  return <SelectionRow role="checkbox" leading={<CheckboxMark isChecked={props.isChecked} />} {...props} />;
}

export function RadioRow(props: SelectionRowProps): ReactElement {
  // Beside a row's own icon, a second round mark would be hard to tell apart from it.
  if (props.icon) {
    return (
      <SelectionRow
        role="radio"
        trailing={props.isChecked && <Icon name="check" color="primary" />}
        {...props}
      />
    );
  }
  const mark = props.isChecked ? (
    <Icon name="radio-button-checked" color="primary" />
  ) : (
    <Icon name="radio-button-unchecked" color="outline" />
  );
  return <SelectionRow role="radio" leading={mark} {...props} />;
}

export function SwitchRow(props: SelectionRowProps): ReactElement {
  return <SelectionRow role="switch" trailing={<SwitchMark isOn={props.isChecked} />} {...props} />;
}

/** Draws a switch. The enclosing control carries the role and the state. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={[styles.thumb, isOn && styles.activeThumb]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: 44,
    height: 26,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  activeTrack: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 18, height: 18, borderRadius: RADII.round, backgroundColor: colors.outline },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
