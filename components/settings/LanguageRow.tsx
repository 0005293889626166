import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRows } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { saveProfile } from '@/hooks/useAccount';
import { useLocale } from '@/hooks/useLocale';
import { usePreferencesStore } from '@/stores/preferencesStore';
import translateIcon from '@iconify-icons/mdi/translate';
import { type Locale, LOCALES } from '@leeward/domain';

export const LanguageRow = () => {
  const { t } = useTranslation('settings');
  const currentLocale = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectLocale = (locale: Locale) => {
    setIsSheetOpen(false);
    usePreferencesStore.setState({ locale });
    // Each request names its own locale, so the switch is complete even if the account's copy is not updated.
    saveProfile({ locale }).catch(() => undefined);
  };

  return (
    <>
      <ListRow
        icon={translateIcon}
        title={t('language.title')}
        subtitle={t('language.name')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('language.title')} onClose={() => setIsSheetOpen(false)}>
        <RadioRows
          label={t('language.title')}
          options={LOCALES}
          value={currentLocale}
          getOptionLabel={(locale) => t('language.name', { lng: locale })}
          onChange={selectLocale}
        />
        <Text variant="small">{t('language.note')}</Text>
      </Sheet>
    </>
  );
};
