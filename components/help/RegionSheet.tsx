import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioOption } from '@/components/ui/RadioOption';
import { Sheet } from '@/components/ui/Sheet';
import { type HelpRegionCode, listHelpRegionCodes, OTHER_REGION_CODE } from '@leeward/domain';

type Props = { selectedCode: HelpRegionCode; onSelect: (regionCode: HelpRegionCode) => void; onClose: () => void };

export const RegionSheet = ({ selectedCode, onSelect, onClose }: Props) => {
  const { t, i18n } = useTranslation('help');
  const collator = new Intl.Collator(i18n.language);
  const createOption = (code: HelpRegionCode) => ({ code, name: t(`regions.${code}`) });
  const listedOptions = listHelpRegionCodes()
    .map(createOption)
    .sort((first, second) => collator.compare(first.name, second.name));

  return (
    <Sheet isOpen title={t('region.question')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('region.question')} className="gap-2">
        {[...listedOptions, createOption(OTHER_REGION_CODE)].map(({ code, name }) => (
          <RadioOption key={code} label={name} isSelected={code === selectedCode} onPress={() => onSelect(code)} />
        ))}
      </View>
    </Sheet>
  );
};
