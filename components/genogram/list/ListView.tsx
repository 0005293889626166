import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/stores/toastStore';
import addPersonIcon from '@iconify-icons/mdi/account-plus-outline';
import { FlashList } from '@shopify/flash-list';

import { describeGenogram } from '../descriptions';
import { EditToolbar } from '../EditToolbar';
import { PersonRow } from '../PersonRow';
import type { OpenSheetPage } from '../sheet/useSheetStack';
import type { GenogramEditor } from '../useGenogramEditor';

import { createListItems, type ListItem } from './createListItems';

type Props = { editor: GenogramEditor; highlightedIds: Set<string> | undefined; openPage: OpenSheetPage };

export const ListView = ({ editor, highlightedIds, openPage }: Props) => {
  const { t } = useTranslation('genogram');
  const { genogram } = editor;
  const items = useMemo(
    () => createListItems(genogram, ({ id }) => highlightedIds?.has(id) ?? true),
    [genogram, highlightedIds]
  );

  const openDetails = (personId: string) => {
    editor.selectPerson(personId);
    openPage({ type: 'details', personId });
  };

  const renderItem = ({ item }: { item: ListItem }) =>
    item.type === 'heading' ? (
      <Text role="heading" aria-level={2} variant="overline" color="mist" className="px-5 pb-2 pt-3">
        {t('list.generation', { number: item.generation })}
      </Text>
    ) : (
      <Card hasPadding={false} className="mx-5 mb-2">
        <PersonRow person={item.person} onPress={() => openDetails(item.person.id)} />
      </Card>
    );

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Text color="mist" aria-live="polite" className="px-5 pt-2">
            {describeGenogram(genogram)}
          </Text>
        }
      />
      <View className="p-3">
        <EditToolbar editor={editor} onTidied={() => showToast({ message: t('list.tidied') })}>
          <IconButton
            icon={addPersonIcon}
            color="sea"
            label={t('addPerson')}
            onPress={() => openPage({ type: 'newPerson' })}
          />
        </EditToolbar>
      </View>
    </>
  );
};
