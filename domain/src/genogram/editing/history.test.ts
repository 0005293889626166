import { createPerson, createRelation } from '@/test/support/genogramFixtures';

import { createGenogram } from '../genogram';

import { createMoveEdit, invertEdit, omitDanglingRelations } from './edit';
import { EMPTY_EDIT_HISTORY, recordEdit, recordHistoryStep } from './history';

const MOVE = createMoveEdit('Ana', { x: 96, y: 0 });
const MOVE_BACK = createMoveEdit('Ana', { x: 0, y: 0 });
const SAVE_ANA = { kind: 'genogramPerson', id: 'Ana', data: createPerson('Ana', { notes: 'Old notes' }) };

describe('edit history', () => {
  it('makes an undone edit available to redo', () => {
    expect(recordHistoryStep({ undo: [MOVE_BACK], redo: [] }, 'undo', MOVE)).toEqual({ undo: [], redo: [MOVE] });
  });

  it('makes a redone edit available to undo', () => {
    expect(recordHistoryStep({ undo: [], redo: [MOVE] }, 'redo', MOVE_BACK)).toEqual({ undo: [MOVE_BACK], redo: [] });
  });

  it('clears the redo stack on a new edit', () => {
    expect(recordEdit({ undo: [], redo: [MOVE] }, MOVE_BACK)).toEqual({ undo: [MOVE_BACK], redo: [] });
  });

  it('ignores an edit that changed nothing', () => {
    expect(recordEdit(EMPTY_EDIT_HISTORY, { writes: [], patches: [] })).toBe(EMPTY_EDIT_HISTORY);
  });
});

describe('invertEdit', () => {
  it('undoes a move without restoring any other field', () => {
    expect(invertEdit(MOVE, [SAVE_ANA])).toEqual(MOVE_BACK);
  });

  it('undoes a deletion with the whole record', () => {
    const deletion = { writes: [{ ...SAVE_ANA, data: null }], patches: [] };
    expect(invertEdit(deletion, [SAVE_ANA])).toEqual({ writes: [SAVE_ANA], patches: [] });
  });
});

describe('omitDanglingRelations', () => {
  it('restores a person without their relation to somebody who was deleted meanwhile', () => {
    const saveRelation = { kind: 'genogramRelation', id: 'relation', data: createRelation('Ana', 'close', 'Deleted') };
    const edit = { writes: [SAVE_ANA, saveRelation], patches: [] };
    expect(omitDanglingRelations(createGenogram([], []), edit).writes).toEqual([SAVE_ANA]);
  });
});
