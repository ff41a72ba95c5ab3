import { memoryStorage } from '../../test/memoryStorage';

import { openDisk } from './disk';

test('wiping one account leaves the device and other accounts alone', async () => {
  const storage = memoryStorage();
  const disk = openDisk(storage);
  await Promise.all(
    [disk.device, disk.account('a'), disk.account('ab')].map(shelf =>
      shelf.write({ key: 1 }),
    ),
  );
  await disk.account('a').wipe();
  expect([...storage.entries.keys()]).toEqual(['device/key', 'account/ab/key']);
});

test('what a full disk refused is written with the next write', async () => {
  const storage = memoryStorage();
  const shelf = openDisk(storage).device;
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('full'));
  await expect(shelf.write({ 'queue/1': 'first' })).rejects.toThrow('full');
  await shelf.write({ 'queue/2': 'second' });
  expect(await shelf.readFolder('queue')).toEqual(['first', 'second']);
});
