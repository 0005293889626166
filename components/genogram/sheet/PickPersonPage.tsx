import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { createSearchMatcher, type GenogramPerson, normalizeSearchText } from '@leeward/domain';

import { PersonRow } from '../PersonRow';

const MAX_ROW_COUNT = 20;

type Props = { people: GenogramPerson[]; onPick: (personId: string) => void };

export const PickPersonPage = ({ people, onPick }: Props) => {
  const { t } = useTranslation('genogram');
  const [query, setQuery] = useState('');
  if (people.length === 0) return <Text color="mist">{t('picker.nobodyElse')}</Text>;

  const isMatching = createSearchMatcher(query);
  const matches = people
    .filter(({ name }) => isMatching(normalizeSearchText(name)))
    .sort((left, right) => left.name.localeCompare(right.name));
  return (
    <>
      <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
      {matches.length === 0 ? (
        <Text color="mist">{t('picker.noMatch')}</Text>
      ) : (
        <ListGroup>
          {matches.slice(0, MAX_ROW_COUNT).map((person) => (
            <PersonRow key={person.id} person={person} onPress={() => onPick(person.id)} />
          ))}
        </ListGroup>
      )}
      {matches.length > MAX_ROW_COUNT && <Text color="mist">{t('picker.more')}</Text>}
    </>
  );
};
