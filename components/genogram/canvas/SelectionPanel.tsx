import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import moreIcon from '@iconify-icons/mdi/dots-horizontal';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import type { GenogramPerson } from '@leeward/domain';

import { PersonActions } from '../PersonActions';
import { PersonRow } from '../PersonRow';
import type { OpenSheetPage } from '../sheet/useSheetStack';

type Props = { person: GenogramPerson; openPage: OpenSheetPage; onConnect: () => void };

export const SelectionPanel = ({ person, openPage, onConnect }: Props) => {
  const { t } = useTranslation(['genogram', 'common']);
  const openDetails = () => openPage({ type: 'details', personId: person.id });
  return (
    <Card hasPadding={false}>
      <View className="flex-row items-center border-b border-line pr-1">
        <View className="flex-1">
          <PersonRow person={person} isCompact onPress={openDetails} />
        </View>
        <IconButton
          icon={pencilIcon}
          label={t('common:actions.edit')}
          onPress={() => openPage({ type: 'editPerson', personId: person.id })}
        />
        <IconButton icon={moreIcon} label={t('person.details')} onPress={openDetails} />
      </View>
      <PersonActions person={person} openPage={openPage} onConnect={onConnect} />
    </Card>
  );
};
