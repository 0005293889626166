import { useRef, useState } from 'react';
import { showSaveError } from '@/hooks/showSaveError';
import { saveGenogramEdit } from '@/hooks/useGenogram';
import { createId } from '@/utils/createId';
import {
  createAddPersonEdit,
  createTidyEdit,
  EMPTY_EDIT_HISTORY,
  type Genogram,
  type GenogramEdit,
  type HistoryDirection,
  type NewRelative,
  omitDanglingRelations,
  type PersonDetails,
  recordEdit,
  recordHistoryStep
} from '@leeward/domain';

export type GenogramEditor = ReturnType<typeof useGenogramEditor>;

/** The selection, and edits with undo and redo. */
export const useGenogramEditor = (genogram: Genogram) => {
  const [selectedId, selectPerson] = useState<string>();
  const [history, setHistory] = useState(EMPTY_EDIT_HISTORY);
  const lastAppliedStep = useRef<GenogramEdit>(undefined);

  const applyEdit = async (edit: GenogramEdit) => {
    const inverse = await saveGenogramEdit(edit);
    setHistory((current) => recordEdit(current, inverse));
  };

  /** A new relative leaves the selection as it is, so that the user can add the next one straight away. */
  const addPerson = async (details: PersonDetails, relative?: NewRelative) => {
    const id = createId();
    await applyEdit(createAddPersonEdit(genogram, { id, details, relative }, createId));
    if (!relative) selectPerson(id);
  };

  const stepHistory = async (direction: HistoryDirection) => {
    const edit = history[direction].at(-1);
    // A second press before the first is stored would apply the same edit twice.
    if (!edit || edit === lastAppliedStep.current) return;
    lastAppliedStep.current = edit;
    try {
      const inverse = await saveGenogramEdit(omitDanglingRelations(genogram, edit));
      setHistory((current) => recordHistoryStep(current, direction, inverse));
    } catch (error) {
      lastAppliedStep.current = undefined;
      showSaveError(error);
    }
  };

  return {
    genogram,
    selectedPerson: selectedId === undefined ? undefined : genogram.personById.get(selectedId),
    selectPerson,
    history,
    applyEdit,
    addPerson,
    stepHistory,
    tidyLayout: () => applyEdit(createTidyEdit(genogram))
  };
};
