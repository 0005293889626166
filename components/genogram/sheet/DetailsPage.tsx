import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EarlierVersionsButton } from '@/components/sync/EarlierVersionsButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/stores/toastStore';
import { createKinship, EMOTIONAL_KINDS, type Genogram, type GenogramPerson, RELATIVE_ROLES } from '@leeward/domain';

import { describeConnection, describePerson, getPersonName } from '../descriptions';
import { PersonSymbol } from '../drawing/ShapeSample';
import { PersonActions } from '../PersonActions';

import type { OpenSheetPage } from './useSheetStack';

const ROLE_ORDER = [...RELATIVE_ROLES, ...EMOTIONAL_KINDS];

type Props = { genogram: Genogram; person: GenogramPerson; openPage: OpenSheetPage };

export const DetailsPage = ({ genogram, person, openPage }: Props) => {
  const { t } = useTranslation(['genogram', 'common']);
  const personId = person.id;
  const connections = [...createKinship(genogram).getConnections(person)].sort(
    (left, right) => ROLE_ORDER.indexOf(left.role) - ROLE_ORDER.indexOf(right.role)
  );

  return (
    <>
      <View className="flex-row items-center gap-3">
        <PersonSymbol person={person} />
        <Text variant="small" className="flex-1">
          {describePerson(person)}
        </Text>
        <Button
          variant="secondary"
          isCompact
          label={t('common:actions.edit')}
          onPress={() => openPage({ type: 'editPerson', personId })}
        />
      </View>
      <Card hasPadding={false}>
        <PersonActions
          person={person}
          openPage={openPage}
          onConnect={() => openPage({ type: 'pickPerson', personId })}
        />
      </Card>
      <EarlierVersionsButton
        kind="genogramPerson"
        id={personId}
        onRestore={() => showToast({ message: t('person.restored') })}
      />
      {person.traits.length > 0 && (
        <Section title={t('form.traits')}>
          <View className="flex-row flex-wrap gap-2">
            {person.traits.map((trait, index) => (
              <Tag key={index} label={trait} />
            ))}
          </View>
        </Section>
      )}
      {person.notes !== '' && (
        <Section title={t('form.notes')}>
          <Text>{person.notes}</Text>
        </Section>
      )}
      <Section title={t('relation.listTitle')}>
        {connections.length === 0 ? (
          <Text color="mist">{t('relation.none')}</Text>
        ) : (
          <ListGroup>
            {connections.map((connection) => (
              <ListRow
                key={connection.relation.id}
                title={getPersonName(connection.otherPerson)}
                subtitle={describeConnection(connection)}
                onPress={() => openPage({ type: 'relation', personId, otherId: connection.otherPerson.id, connection })}
              />
            ))}
          </ListGroup>
        )}
      </Section>
      <Button
        variant="dangerText"
        label={t('deletion.action')}
        onPress={() => openPage({ type: 'deletePerson', personId })}
      />
    </>
  );
};
