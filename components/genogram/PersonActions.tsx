import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';
import { Icon, type IconData } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import childIcon from '@iconify-icons/mdi/account-arrow-down-outline';
import parentIcon from '@iconify-icons/mdi/account-arrow-up-outline';
import siblingIcon from '@iconify-icons/mdi/account-multiple-plus-outline';
import partnerIcon from '@iconify-icons/mdi/heart-plus-outline';
import connectIcon from '@iconify-icons/mdi/vector-line';
import { type GenogramPerson, RELATIVE_ROLES } from '@leeward/domain';

import type { OpenSheetPage } from './sheet/useSheetStack';

const ROLE_ICONS = { parent: parentIcon, partner: partnerIcon, sibling: siblingIcon, child: childIcon };

type ActionProps = { icon: IconData; caption: string; label: string; onPress: () => void };

const Action = ({ icon, caption, label, onPress }: ActionProps) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    className="min-w-touch grow items-center gap-0.5 px-1 py-2.5 active:bg-raised"
  >
    <Icon icon={icon} color="sea" />
    <Text variant="caption" color="ink">
      {caption}
    </Text>
  </Pressable>
);

type Props = { person: GenogramPerson; openPage: OpenSheetPage; onConnect: () => void };

export const PersonActions = ({ person, openPage, onConnect }: Props) => {
  const { t } = useTranslation('genogram');
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow">
      {RELATIVE_ROLES.map((role) => (
        <Action
          key={role}
          icon={ROLE_ICONS[role]}
          caption={t(`roles.${role}`)}
          label={t(`addRelative.${role}`)}
          onPress={() => openPage({ type: 'newRelative', personId: person.id, role })}
        />
      ))}
      <Action icon={connectIcon} caption={t('relation.connect')} label={t('relation.connect')} onPress={onConnect} />
    </ScrollView>
  );
};
