import { createDraft } from '@test/drafts';

import { createEditorStore } from '../editor-store';

test('a save that coincides with a failed deletion is still written', async () => {
  const saveDraft = jest.fn().mockResolvedValue(undefined);
  const deleteDraft = jest.fn().mockRejectedValue(new Error('The database is locked.'));
  const editor = createEditorStore(createDraft(), { saveDraft, deleteDraft }).getState();
  editor.setTitle('Dry Stones');
  await Promise.allSettled([editor.deleteDraft(), editor.saveChanges()]);
  expect(saveDraft).toHaveBeenCalledWith(expect.objectContaining({ title: 'Dry Stones' }));
});
