import { useTranslation } from 'react-i18next';
import { RadioRows } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { type HelpRegionCode, listHelpRegionCodes, OTHER_REGION_CODE } from '@leeward/domain';

type Props = { selectedCode: HelpRegionCode; onSelect: (regionCode: HelpRegionCode) => void; onClose: () => void };

export const RegionSheet = ({ selectedCode, onSelect, onClose }: Props) => {
  const { t, i18n } = useTranslation('help');
  const collator = new Intl.Collator(i18n.language);
  const getName = (code: HelpRegionCode) => t(`regions.${code}`);
  const listedCodes = [...listHelpRegionCodes()].sort((first, second) =>
    collator.compare(getName(first), getName(second))
  );

  return (
    <Sheet isOpen title={t('region.question')} onClose={onClose}>
      <RadioRows
        label={t('region.question')}
        options={[...listedCodes, OTHER_REGION_CODE]}
        value={selectedCode}
        getOptionLabel={getName}
        onChange={onSelect}
      />
    </Sheet>
  );
};
