import { memoryStorage } from '../../test/memoryStorage';
import type { Pocket } from '../types/device.type';

import { emptyPocket, openDisk } from './disk';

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

describe('a tab hidden in the middle of a write', () => {
  function writing() {
    let held: string | null = null;
    const pocket: Pocket = {
      read: () => held,
      write: text => void (held = text),
      clear: () => void (held = null),
    };
    const storage = memoryStorage({ 'account/a/sent': '1' });
    const shelf = openDisk(storage, pocket).account('a');
    const write = () => {
      const written = shelf.write({ draft: 'typed', sent: null });
      shelf.pocketUnwritten();
      return written;
    };
    return { pocket, storage, shelf, write };
  }

  test('has it finished by the next launch', async () => {
    const { pocket, storage, write } = writing();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('closed'));
    await expect(write()).rejects.toThrow('closed');
    await emptyPocket(storage, pocket);
    expect([...storage.entries]).toEqual([['account/a/draft', '"typed"']]);
    expect(pocket.read()).toBeNull();
  });

  test('leaves nothing to replay if it lives to finish it', async () => {
    const { pocket, write } = writing();
    await write();
    expect(pocket.read()).toBeNull();
  });

  test('leaves nothing behind a wipe', async () => {
    const { pocket, storage, shelf, write } = writing();
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('full'));
    await expect(write()).rejects.toThrow('full');
    await shelf.wipe();
    expect(pocket.read()).toBeNull();
  });
});
