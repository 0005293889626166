import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { WriteRequest } from '@/sync/types';
import { createGenogram, type GenogramEdit, invertEdit, type PersonPatch } from '@leeward/domain';

import { useRecords, writeRecords } from './useRecords';

/** Keeps its reference while only the sync state of `records` changes, so that a sync does not redraw the diagram. */
const useDataById = <Data>(records: { id: string; data: Data }[]): Map<string, Data> => {
  const selectDataById = useShallow((source: typeof records) => new Map(source.map(({ id, data }) => [id, data])));
  return selectDataById(records);
};

export const useGenogram = () => {
  const { records: personRecords, isLoaded: hasLoadedPeople } = useRecords('genogramPerson');
  const { records: relationRecords, isLoaded: hasLoadedRelations } = useRecords('genogramRelation');
  const personDataById = useDataById(personRecords);
  const relationDataById = useDataById(relationRecords);
  const genogram = useMemo(
    () =>
      createGenogram(
        [...personDataById].map(([id, data]) => ({ ...data, id })),
        [...relationDataById].map(([id, data]) => ({ ...data, id }))
      ),
    [personDataById, relationDataById]
  );
  const hasRefusedChanges = [...personRecords, ...relationRecords].some(({ refusalCode }) => refusalCode !== null);
  return { genogram, hasRefusedChanges, isLoaded: hasLoadedPeople && hasLoadedRelations };
};

const toWriteRequest = ({ id, fields, baseData }: PersonPatch): WriteRequest =>
  baseData
    ? { kind: 'genogramPerson', id, data: { ...baseData, ...fields }, baseData }
    : { kind: 'genogramPerson', id, update: (person) => person && { ...person, ...fields } };

/** Stores `edit` and resolves with the edit that undoes it. Rejects with a RecordError. */
export const saveGenogramEdit = async (edit: GenogramEdit): Promise<GenogramEdit> =>
  invertEdit(edit, await writeRecords([...edit.writes, ...edit.patches.map(toWriteRequest)]));
