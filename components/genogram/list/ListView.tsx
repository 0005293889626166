import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SyncStatusLine } from '@/components/sync/SyncStatusLine';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenList } from '@/components/ui/ScreenList';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/stores/toastStore';
import addPersonIcon from '@iconify-icons/mdi/account-plus-outline';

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
      <Text role="heading" aria-level={2} variant="overline" className="pt-2">
        {t('list.generation', { number: item.generation })}
      </Text>
    ) : (
      <Card hasPadding={false}>
        <PersonRow person={item.person} onPress={() => openDetails(item.person.id)} />
      </Card>
    );

  return (
    <>
      <ScreenList
        data={items}
        renderItem={renderItem}

        getItemType={({ type }) => type}

        ListHeaderComponent={
          <>
            <Text color="mist" aria-live="polite">
              {highlightedIds
                ? t('list.highlighted', { count: highlightedIds.size, total: genogram.people.length })
                : describeGenogram(genogram)}
            </Text>
            <SyncStatusLine />
          </>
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
