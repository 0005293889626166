import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { RadioOption } from '@/components/ui/RadioOption';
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
        <View role="radiogroup" aria-label={t('language.title')} className="gap-2">
          {LOCALES.map((locale) => (
            <RadioOption
              key={locale}
              label={t('language.name', { lng: locale })}
              isSelected={locale === currentLocale}
              onPress={() => selectLocale(locale)}
            />
          ))}
        </View>
        <Text variant="small" color="mist">
          {t('language.note')}
        </Text>
      </Sheet>
    </>
  );
};
