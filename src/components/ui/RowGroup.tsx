import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/contexts/ThemeContext';

import { Card } from './Card';
import { SectionTitle } from './SectionTitle';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
