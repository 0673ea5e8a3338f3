import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TemplateCard } from '@/components/newLibrary/TemplateCard';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TEMPLATES } from '@/constants/templates';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useCardColumnCount } from '@/hooks/useCardColumnCount';
import type { ScreenProps } from '@/navigation/routes';

const TILE_SIZE = 40;

export function NewLibraryScreen({ navigation }: ScreenProps<'NewLibrary'>): ReactElement {
  const styles = useStyles();
  const columnCount = useCardColumnCount(SIZES.maxFormWidth);
  const openEditor = (templateKey: string | null): void =>
    navigation.navigate('CreateLibrary', { templateKey });

  return (
    <Screen header={<Header title="New library" />}>
      <ScrollContent>
        <RowGroup>
          <Row
            label="Blank"
            description="Choose your own fields"
            hasChevron
            leading={
              <View style={styles.blankTile}>
                <Icon name="add" color="onPrimary" />
              </View>
            }
            onPress={() => openEditor(null)}
          />
          <Row
            label="Import from CSV"
            description="Start from a spreadsheet"
            hasChevron
            leading={<IconTile name="table-chart" hue="green" size={TILE_SIZE} />}
            onPress={() => navigation.navigate('ImportLibrary')}
          />
        </RowGroup>
        <View>
          <SectionTitle>Templates</SectionTitle>
          <View style={styles.grid}>
            {TEMPLATES.map((template) => (
              <View key={template.key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                <TemplateCard template={template} onPress={() => openEditor(template.key)} />
              </View>
            ))}
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  blankTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.primary,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
}));
