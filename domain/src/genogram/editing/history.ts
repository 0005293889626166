import { type GenogramEdit, isEmptyEdit } from './edit';

export type HistoryDirection = 'undo' | 'redo';

/** Two stacks. The last edit of each is the next one to apply in that direction. */
type EditHistory = Record<HistoryDirection, GenogramEdit[]>;

const MAX_HISTORY_LENGTH = 100;

export const EMPTY_EDIT_HISTORY: EditHistory = { undo: [], redo: [] };

/** Records a new edit by its `inverse`. An edit that changed nothing is not a step. */
export const recordEdit = (history: EditHistory, inverse: GenogramEdit): EditHistory =>
  isEmptyEdit(inverse) ? history : { undo: [...history.undo, inverse].slice(-MAX_HISTORY_LENGTH), redo: [] };

/** Records that the last edit of the `direction` stack was applied, and that `inverse` reverts it. */
export const recordHistoryStep = (
  { undo, redo }: EditHistory,
  direction: HistoryDirection,
  inverse: GenogramEdit
): EditHistory =>
  direction === 'undo'
    ? { undo: undo.slice(0, -1), redo: [...redo, inverse] }
    : { undo: [...undo, inverse], redo: redo.slice(0, -1) };
