import { useState } from 'react';
import type { Connection, Genogram, RelativeRole } from '@leeward/domain';

/** A page about the person `personId`. */
export type PersonPage = { personId: string } & (
  | { type: 'details' | 'editPerson' | 'deletePerson' | 'pickPerson' }
  | { type: 'newRelative'; role: RelativeRole }
  | { type: 'relation'; otherId: string; connection?: Connection }
);

export type SheetPage = PersonPage | { type: 'legend' } | { type: 'newPerson' };
export type OpenSheetPage = (page: SheetPage) => void;
export type SheetStack = ReturnType<typeof useSheetStack>;

/** The pages share one sheet, because iOS cannot present a modal while it dismisses another. */
export const useSheetStack = ({ personById }: Genogram) => {
  const [pages, setPages] = useState<SheetPage[]>([]);
  const hasDeletedPerson = (page: SheetPage) =>
    ('personId' in page && !personById.has(page.personId)) || ('otherId' in page && !personById.has(page.otherId));
  if (pages.some(hasDeletedPerson)) setPages([]);

  return {
    page: pages.at(-1),
    hasPreviousPage: pages.length > 1,
    openPage: (page: SheetPage) => setPages([...pages, page]),
    replacePage: (page: SheetPage) => setPages([...pages.slice(0, -1), page]),
    closePage: () => setPages((current) => current.slice(0, -1)),
    closeSheet: () => setPages([])
  };
};
