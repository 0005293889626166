import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { ScreenScrollView } from '@/components/ui/Screen';
import familyTreeIcon from '@iconify-icons/mdi/family-tree';

import type { GenogramEditor } from './useGenogramEditor';

type Props = { editor: GenogramEditor; onStart: () => void };

export const EmptyGenogram = ({ editor: { history, stepHistory }, onStart }: Props) => {
  const { t } = useTranslation('genogram');
  return (
    <ScreenScrollView>
      <MessageCard
        icon={familyTreeIcon}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: onStart }}
      />
      {history.undo.length > 0 && (
        <Button variant="text" label={t('toolbar.undo')} onPress={() => void stepHistory('undo')} />
      )}
      {history.redo.length > 0 && (
        <Button variant="text" label={t('toolbar.redo')} onPress={() => void stepHistory('redo')} />
      )}
    </ScreenScrollView>
  );
};
