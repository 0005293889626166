import type { GenogramPersonData, RecordWrite } from '../../sync';
import { createGenogram, type Genogram } from '../genogram';
import type { Point } from '../geometry';
import { computeLayout } from '../layout/computeLayout';

/** Only the fields that change, so that neither an edit nor its undo reverts what another device changed meanwhile. */
export type PersonPatch = {
  id: string;
  fields: Partial<GenogramPersonData>;
  /** The data that a form was filled with. The record store uses it to detect a conflicting edit. */
  baseData?: GenogramPersonData;
};

/** One undoable step. A person id is in `writes` (created or deleted) or in `patches`, never in both. */
export type GenogramEdit = { writes: RecordWrite[]; patches: PersonPatch[] };

export const isEmptyEdit = ({ writes, patches }: GenogramEdit): boolean => writes.length + patches.length === 0;

/** Returns `genogram` as it is after `edit`. */
export const previewEdit = (genogram: Genogram, { writes, patches }: GenogramEdit): Genogram => {
  const personById = new Map(genogram.personById);
  const relationById = new Map(genogram.relations.map((relation) => [relation.id, relation]));
  for (const { kind, id, data } of writes) {
    if (!data) (kind === 'genogramPerson' ? personById : relationById).delete(id);
    else if (kind === 'genogramPerson') personById.set(id, { ...data, id });
    else if (kind === 'genogramRelation') relationById.set(id, { ...data, id });
  }
  for (const { id, fields } of patches) {
    const person = personById.get(id);
    if (person) personById.set(id, { ...person, ...fields });
  }
  return createGenogram([...personById.values()], [...relationById.values()]);
};

/** Returns the edit that undoes `edit`. `inverseWrites` holds the previous data of every record that `edit` changed. */
export const invertEdit = (edit: GenogramEdit, inverseWrites: RecordWrite[]): GenogramEdit => {
  const fieldsById = new Map(edit.patches.map(({ id, fields }) => [id, fields]));
  const inverse: GenogramEdit = { writes: [], patches: [] };
  for (const write of inverseWrites) {
    const patchedFields = write.kind === 'genogramPerson' && fieldsById.get(write.id);
    if (patchedFields && write.data) {
      const previousEntries = Object.entries(write.data).filter(([fieldName]) => fieldName in patchedFields);
      inverse.patches.push({ id: write.id, fields: Object.fromEntries(previousEntries) });
    } else {
      inverse.writes.push(write);
    }
  }
  return inverse;
};

/** Omits the relations of `edit` to a person whom another device has deleted, so that the rest can be stored. */
export const omitDanglingRelations = (genogram: Genogram, edit: GenogramEdit): GenogramEdit => {
  const relationIds = new Set(previewEdit(genogram, edit).relations.map(({ id }) => id));
  const writes = edit.writes.filter(
    ({ kind, id, data }) => kind !== 'genogramRelation' || !data || relationIds.has(id)
  );
  return { ...edit, writes };
};

export const createMoveEdit = (id: string, { x, y }: Point): GenogramEdit => ({
  writes: [],
  patches: [{ id, fields: { x, y } }]
});

export const createTidyEdit = (genogram: Genogram): GenogramEdit => ({
  writes: [],
  patches: [...computeLayout(genogram)]
    .filter(([id, { x, y }]) => genogram.personById.get(id)?.x !== x || genogram.personById.get(id)?.y !== y)
    .map(([id, fields]) => ({ id, fields }))
});

/** Extends `edit` so that a tidy genogram stays tidy. A genogram that the user has arranged is left as it is. */
export const preserveTidyLayout = (genogram: Genogram, edit: GenogramEdit): GenogramEdit => {
  if (!isEmptyEdit(createTidyEdit(genogram))) return edit;
  const patchById = new Map(edit.patches.map((patch) => [patch.id, patch]));
  for (const { id, fields } of createTidyEdit(previewEdit(genogram, edit)).patches) {
    const patch = patchById.get(id);
    patchById.set(id, { ...patch, id, fields: { ...patch?.fields, ...fields } });
  }
  return {
    writes: edit.writes.map((write) =>
      write.kind === 'genogramPerson' && write.data
        ? { ...write, data: { ...write.data, ...patchById.get(write.id)?.fields } }
        : write
    ),
    patches: [...patchById.values()].filter(({ id }) => !edit.writes.some((write) => write.id === id))
  };
};
