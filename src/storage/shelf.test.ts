import { memoryStorage } from '../../test/memoryStorage';
import type { Pocket } from '../types/device.type';

import { type Disk, emptyPocket, openDisk } from './disk';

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

  test('never has an older value replayed over one that it went on to store', async () => {
    const { pocket, storage, shelf, write } = writing();
    const { setMany } = storage;
    jest
      .spyOn(storage, 'setMany')
      .mockImplementationOnce(entries => {
        shelf.write({ other: 1 }).catch(() => undefined);
        return setMany(entries);
      })
      .mockRejectedValueOnce(new Error('killed'))
      .mockRejectedValueOnce(new Error('killed'));
    await Promise.allSettled([write(), shelf.write({ draft: 'newer' })]);
    expect(await shelf.read('draft')).toBe('newer');
    await emptyPocket(storage, pocket);
    expect(await shelf.read('draft')).toBe('newer');
  });

  describe('and closed, while another stays open', () => {
    async function closed() {
      const { pocket, storage, write } = writing();
      jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('closed'));
      await expect(write()).rejects.toThrow('closed');
      const other = openDisk(storage, pocket);
      const draftAtLaunch = async (userId = 'a') => {
        await emptyPocket(storage, pocket);
        return openDisk(storage).account(userId).read('draft');
      };
      return { pocket, storage, other, draftAtLaunch };
    }

    test.each<[string, (other: Disk) => Promise<void>]>([
      ['writes', other => other.account('a').write({ profile: 1 })],
      [
        'is hidden in a write too',
        other => {
          const written = other.account('a').write({ profile: 1 });
          other.account('a').pocketUnwritten();
          return written;
        },
      ],
      ['finds the sign-in expired', other => other.account('a').wipe(/^draft/)],
      ['signs another account out', other => other.account('b').wipe()],
    ])('keeps its edit when that one %s', async (_, act) => {
      const { other, draftAtLaunch } = await closed();
      await act(other);
      expect(await draftAtLaunch()).toBe('typed');
      expect(await draftAtLaunch('b')).toBeNull();
    });

    test('gives way to that one’s later value', async () => {
      const { other, draftAtLaunch } = await closed();
      await other.account('a').write({ draft: 'later' });
      expect(await draftAtLaunch()).toBe('later');
    });

    test('leaves nothing behind a sign-out there, even if storage fails', async () => {
      const { pocket, storage, other } = await closed();
      jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('broken'));
      await expect(other.account('a').wipe()).rejects.toThrow('broken');
      expect(pocket.read()).toBeNull();
    });
  });

  test('is not held up by a damaged pocket', async () => {
    const { pocket, write } = writing();
    pocket.write('{"torn');
    await write();
    expect(pocket.read()).toBeNull();
  });
});
