import { getLibraryIcon } from '@/constants/libraryIcons';
import { TEMPLATES } from '@/constants/templates';
import { libraryDefinitionSchema } from '@/domain/libraryValidation';

describe.each(TEMPLATES)('$name', (template) => {
  test('is a valid library definition', () => {
    expect(libraryDefinitionSchema.isValidSync(template)).toBe(true);
  });

  test('has no secret among the fields that a row displays', () => {
    expect(template.fields.slice(0, 3).map(({ type }) => type)).not.toContain('secret');
  });

  test('has an icon from the catalogue', () => {
    expect(getLibraryIcon(template.icon).name).toBe(template.icon);
  });
});
