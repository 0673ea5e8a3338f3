import { MAX_OPTION_COUNT } from '@/constants/limits';
import { addChoiceOption } from '@/services/choiceOptions';
import { getLibrarySchema } from '@/services/libraries';

import { createTestContext, createTestLibrary } from '../support/builders';

async function addOption(options: string[], text: string) {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { fields: { Genre: { type: 'singleChoice', options } } });
  const option = await addChoiceOption(context, library.id, library.getField('Genre').id, text);
  const { fields } = await getLibrarySchema(context, library.id);
  return { option, options: fields[0]?.options };
}

test('appends a trimmed option', async () => {
  expect(await addOption(['Thai'], ' Greek ')).toEqual({ option: 'Greek', options: ['Thai', 'Greek'] });
});

test('reuses an option that differs only in case', async () => {
  expect(await addOption(['Thai'], 'THAI')).toEqual({ option: 'Thai', options: ['Thai'] });
});

test('rejects an option beyond the limit', async () => {
  const options = Array.from({ length: MAX_OPTION_COUNT }, (_item, index) => `Option ${index}`);

  await expect(addOption(options, 'One more')).rejects.toThrow('Use at most 500 options');
});
