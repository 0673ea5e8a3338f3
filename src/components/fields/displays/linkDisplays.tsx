import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES } from '@/constants/tokens';
import { usePlatform } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import { UserFacingError } from '@/domain/errors';
import { formatValue } from '@/domain/fieldValues';
import { buildLink, type LinkType } from '@/domain/values/links';
import { useCopy } from '@/hooks/fields/useCopy';
import { useAction } from '@/hooks/useAction';

import type { FieldDisplayProps } from '../fieldProps';
import { DisplayRow } from './DisplayRow';

const LINK_TYPES = {
  url: { verb: 'Open', icon: 'open-in-new', failureMessage: 'No app on this phone can open this address.' },
  phone: { verb: 'Call', icon: 'phone', failureMessage: 'No app on this phone can make this call.' },
  email: { verb: 'Write to', icon: 'mail', failureMessage: 'No app on this phone can write e-mail.' },
} as const;

const COPY_ACTIONS = [{ name: 'copy', label: 'Copy' }];

/** A tap opens the value, and a long press copies it. */
function LinkDisplay({ field, value, type }: FieldDisplayProps & { type: LinkType }): ReactElement {
  const styles = useStyles();
  const { linking, locale } = usePlatform();
  const action = useAction();
  const copyValue = useCopy(field);
  const { verb, icon, failureMessage } = LINK_TYPES[type];
  const displayText = formatValue(field, value, locale);

  const openLink = (): void =>
    action.run(async () => {
      const url = buildLink(type, String(value));
      if (url === null) throw new UserFacingError('This can’t be opened. Edit the entry to correct it.');
      await linking.openUrl(url);
    }, `${failureMessage} Touch and hold to copy it.`);

  return (
    <Touchable
      role="link"
      aria-label={`${verb} ${displayText}`}
      accessibilityHint={field.label}
      accessibilityActions={COPY_ACTIONS}
      onAccessibilityAction={() => copyValue(String(value))}
      onPress={openLink}
      onLongPress={() => copyValue(String(value))}
    >
      <DisplayRow
        label={field.label}
        actions={
          <View style={styles.mark}>
            <Icon name={icon} size={21} color="primary" />
          </View>
        }
      >
        <AppText color="primary">{displayText}</AppText>
      </DisplayRow>
    </Touchable>
  );
}

export function UrlDisplay(props: FieldDisplayProps): ReactElement {
  return <LinkDisplay {...props} type="url" />;
}

export function PhoneDisplay(props: FieldDisplayProps): ReactElement {
  return <LinkDisplay {...props} type="phone" />;
}

export function EmailDisplay(props: FieldDisplayProps): ReactElement {
  return <LinkDisplay {...props} type="email" />;
}

const useStyles = createStylesHook(({ colors }) => ({
  mark: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.surfaceVariant,
  },
}));
