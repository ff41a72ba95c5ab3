import { memoryStorage } from '../../test/memoryStorage';

import { type Migration, upgradeStorage } from './format';

const rename: Migration = ({ old, ...rest }) => ({ ...rest, renamed: old! });
const shout: Migration = entries => ({
  ...entries,
  renamed: `${entries.renamed}!`,
});

test('runs each missing migration once, in order', async () => {
  const storage = memoryStorage({ format: '1', old: 'kept' });
  await upgradeStorage(storage, [rename, shout]);
  await upgradeStorage(storage, [rename, shout]);
  expect(Object.fromEntries(storage.entries)).toEqual({
    format: '3',
    renamed: 'kept!',
  });
});

test('leaves a later release’s storage untouched', async () => {
  const storage = memoryStorage({ format: '9', old: 'kept' });
  await expect(upgradeStorage(storage)).rejects.toThrow('later release');
  expect(Object.fromEntries(storage.entries)).toEqual({
    format: '9',
    old: 'kept',
  });
});
