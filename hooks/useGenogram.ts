import { useMemo } from 'react';
import type { WriteRequest } from '@/sync/types';
import { createGenogram, type GenogramEdit, invertEdit, type PersonPatch } from '@leeward/domain';

import { useRecords, writeRecords } from './useRecords';

export const useGenogram = () => {
  const { records: personRecords, isLoaded: hasLoadedPeople } = useRecords('genogramPerson');
  const { records: relationRecords, isLoaded: hasLoadedRelations } = useRecords('genogramRelation');
  const genogram = useMemo(
    () =>
      createGenogram(
        personRecords.map(({ id, data }) => ({ ...data, id })),
        relationRecords.map(({ id, data }) => ({ ...data, id }))
      ),
    [personRecords, relationRecords]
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
