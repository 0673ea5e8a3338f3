import { saveRecord } from '@/services/records';

import { ALL_TYPE_FIELDS, ALL_TYPE_VALUES } from '../support/allFieldTypes';
import {
  createTestContext,
  createTestLibrary,
  listLabelledValues,
  saveTestRecord,
} from '../support/builders';

test('returns a record of all 14 types unchanged after a restart', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { fields: ALL_TYPE_FIELDS, records: [ALL_TYPE_VALUES] });

  const restartedContext = await createTestContext(context.platform);

  expect(await listLabelledValues(restartedContext, library.id)).toEqual([ALL_TYPE_VALUES]);
});

test.each([
  ['SQL syntax', `'); DROP TABLE records; --`],
  ['a NUL character', 'before\0after'],
  ['a lone surrogate', 'half \ud83d'],
  ['JSON syntax', '{"a": [1, "\\u0041"]}'],
])('stores text containing %s unchanged', async (_description, text) => {
  const context = await createTestContext();

  const library = await createTestLibrary(context, { records: [{ Name: text }] });

  expect(await listLabelledValues(context, library.id)).toEqual([{ Name: text }]);
});

test.each([0, 0.1 + 0.2, 1e300, -5e-324, 2 ** 63])(
  'stores the number %d at full precision',
  async (amount) => {
    const context = await createTestContext();

    const library = await createTestLibrary(context, {
      fields: { Amount: 'number' },
      records: [{ Amount: amount }],
    });

    expect(await listLabelledValues(context, library.id)).toEqual([{ Amount: amount }]);
  },
);

test('rejects a record whose required field is empty', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { fields: { Name: { required: true }, Note: 'text' } });

  await expect(saveTestRecord(context, library, { Note: 'Unnamed' })).rejects.toThrow('Name is required');
});

test('rejects a new record without any value', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context);

  await expect(saveTestRecord(context, library, {})).rejects.toThrow('Fill in at least one field');
});

test('rejects a value that does not fit its field', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { fields: { Rating: 'rating' } });

  await expect(saveTestRecord(context, library, { Rating: 6 })).rejects.toThrow('Choose 1 to 5 stars');
});

test('rejects a record id that belongs to another library', async () => {
  const context = await createTestContext();
  const owner = await createTestLibrary(context);
  const record = await saveTestRecord(context, owner, { Name: 'Original' });
  const otherLibrary = await createTestLibrary(context);

  await expect(saveTestRecord(context, otherLibrary, { Name: 'Overwritten' }, record.id)).rejects.toThrow();

  expect(await listLabelledValues(context, owner.id)).toEqual([{ Name: 'Original' }]);
});

test('creates one record when the same id is saved twice concurrently', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context);
  const input = { id: 'record', values: { [library.getField('Name').id]: 'Once' } };

  await Promise.all([saveRecord(context, library.id, input), saveRecord(context, library.id, input)]);

  expect(await listLabelledValues(context, library.id)).toEqual([{ Name: 'Once' }]);
});

test('increases updatedAt after the wall clock was set back', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context);
  const original = await saveTestRecord(context, library, { Name: 'First' });
  context.platform.clock.shiftWallClock(-3_600_000);

  const edited = await saveTestRecord(context, library, { Name: 'Second' }, original.id);

  expect(Date.parse(edited.updatedAt)).toBeGreaterThan(Date.parse(original.updatedAt));
});

test('deletes the file of a replaced photo', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { fields: { Photo: 'image' } });
  const record = await saveTestRecord(context, library, { Photo: ['old'] });

  await saveTestRecord(context, library, { Photo: ['new'] }, record.id);

  expect([...context.platform.files.contents.values()].map((bytes) => Buffer.from(bytes).toString())).toEqual(
    ['new'],
  );
});

test('keeps the previous photo when the commit fails', async () => {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { fields: { Photo: 'image' } });
  const record = await saveTestRecord(context, library, { Photo: ['old'] });
  context.platform.faults.failMatching(/^COMMIT/);

  await expect(saveTestRecord(context, library, { Photo: ['new'] }, record.id)).rejects.toThrow(
    'disk is full',
  );

  expect(await listLabelledValues(context, library.id)).toEqual([{ Photo: ['old'] }]);
});
