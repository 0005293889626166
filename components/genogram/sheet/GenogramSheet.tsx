import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { translateErrorCode } from '@/utils/errorMessages';
import { MAX_PERSON_COUNT } from '@leeward/domain';

import { getPersonName } from '../descriptions';
import type { GenogramEditor } from '../useGenogramEditor';

import { DeletePersonPage } from './DeletePersonPage';
import { DetailsPage } from './DetailsPage';
import { EditPersonPage } from './EditPersonPage';
import { LegendPage } from './LegendPage';
import { NewPersonPage } from './NewPersonPage';
import { NewRelativePage } from './NewRelativePage';
import { PickPersonPage } from './PickPersonPage';
import { RelationPage } from './RelationPage';
import type { PersonPage, SheetPage, SheetStack } from './useSheetStack';

type RenderedPage = { title: string; content: ReactNode };
type Props = { editor: GenogramEditor; stack: SheetStack };

export const GenogramSheet = ({ editor, stack }: Props) => {
  const { t } = useTranslation(['genogram', 'common']);
  const { genogram } = editor;
  const isFull = genogram.people.length >= MAX_PERSON_COUNT;
  const { openPage, replacePage, closePage, closeSheet } = stack;

  const renderPersonPage = (page: PersonPage): RenderedPage | undefined => {
    const person = genogram.personById.get(page.personId);
    if (!person) return undefined;
    const name = getPersonName(person);
    switch (page.type) {
      case 'details':
        return { title: name, content: <DetailsPage genogram={genogram} person={person} openPage={openPage} /> };
      case 'editPerson':
        return {
          title: t('form.editTitle', { name }),
          content: <EditPersonPage editor={editor} person={person} onDone={closePage} />
        };
      case 'deletePerson':
        return {
          title: t('deletion.title', { name }),
          content: <DeletePersonPage editor={editor} person={person} />
        };
      case 'newRelative':
        return {
          title: t(`newRelativeTitles.${page.role}`, { name }),
          content: <NewRelativePage editor={editor} anchor={person} role={page.role} onDone={closePage} />
        };
      case 'pickPerson':
        return {
          title: t('picker.title', { name }),
          content: (
            <PickPersonPage
              people={genogram.people.filter((other) => other !== person)}
              onPick={(otherId) => replacePage({ type: 'relation', personId: person.id, otherId })}
            />
          )
        };
      case 'relation': {
        const otherPerson = genogram.personById.get(page.otherId);
        if (!otherPerson) return undefined;
        return {
          title: t('relation.title', { name, otherName: getPersonName(otherPerson) }),
          content: (
            <RelationPage
              editor={editor}
              person={person}
              otherPerson={otherPerson}
              connection={page.connection}
              onDone={closePage}
            />
          )
        };
      }
    }
  };

  const renderPage = (page: SheetPage): RenderedPage | undefined => {
    if (page.type === 'legend') return { title: t('legend.title'), content: <LegendPage /> };
    if ((page.type === 'newPerson' || page.type === 'newRelative') && isFull) {
      return { title: t('addPerson'), content: <Notice isError message={translateErrorCode('person_limit')} /> };
    }
    if (page.type !== 'newPerson') return renderPersonPage(page);
    const title = t(genogram.people.length === 0 ? 'empty.action' : 'addPerson');
    return { title, content: <NewPersonPage editor={editor} onDone={closePage} /> };
  };

  const renderedPage = stack.page && renderPage(stack.page);

  // A screen reader does not announce a change of content within one modal.
  useAnnouncement(renderedPage?.title);

  if (!renderedPage) return null;
  return (
    <Sheet isOpen title={renderedPage.title} onClose={closeSheet}>
      {renderedPage.content}
      {stack.hasPreviousPage && <Button variant="secondary" label={t('common:actions.back')} onPress={closePage} />}
    </Sheet>
  );
};
