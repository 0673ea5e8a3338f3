import { MS_PER_DAY } from '@/domain/values/dates';
import { resolveUri } from '@/platform/device/filePaths';
import { deleteStalePhotoCopies } from '@/platform/device/photoCache';

import { createFile, deleteAppFiles } from './deviceTestSupport';

afterEach(deleteAppFiles);

test.each(['cache/ImagePicker/photo.heic', 'cache/ImageManipulator/photo.jpg'] as const)(
  'deletes %s after a day',
  (path) => {
    const file = createFile(resolveUri(path));

    deleteStalePhotoCopies(file.lastModified! + MS_PER_DAY + 1);

    expect(file.exists).toBe(false);
  },
);

test('keeps a recent file, which may be a pending camera result', () => {
  const file = createFile(resolveUri('cache/ImagePicker/photo.jpg'));

  deleteStalePhotoCopies(file.lastModified! + 1000);

  expect(file.exists).toBe(true);
});
