import { dishAt, lunch, pasted } from '../../test/drafts';
import { memoryStorage } from '../../test/memoryStorage';
import type { Draft } from '../types/draft.type';

import { openDisk } from './disk';
import { loadDraft, saveDraftChanges, saveWholeDraft } from './draftCopy';

const WHOLE = lunch('2 dilim ekmek', '1 su bardağı süt');

function newShelf() {
  return openDisk(memoryStorage()).account('a');
}

test('a keystroke’s changes are laid over the stored draft', async () => {
  const shelf = newShelf();
  const rows = [{ ...dishAt(WHOLE)[0], count: '3' }, ...dishAt(WHOLE, 1)];
  const typed = { ...WHOLE, meals: [{ ...WHOLE.meals[0]!, rows }] };
  await saveWholeDraft(shelf, WHOLE);
  await saveDraftChanges(shelf, WHOLE, typed);
  expect(await loadDraft(shelf)).toEqual(typed);
});

test('a draft that a tab of an earlier release went on editing opens whole', async () => {
  const shelf = newShelf();
  const later: Draft = {
    ...WHOLE,
    portionSize: 'current',
    meals: [...WHOLE.meals, ...pasted('Akşam 19:00\n3 köfte').meals],
  };
  await saveWholeDraft(shelf, WHOLE);
  await shelf.write({ draft: later });
  expect(await loadDraft(shelf)).toEqual(later);
});
