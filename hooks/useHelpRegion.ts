import { useLocales } from 'expo-localization';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { type HelpRegionCode, resolveHelpRegionCode } from '@leeward/domain';

export const useHelpRegion = () => {
  const [deviceLocale] = useLocales();
  const deviceRegionCode = resolveHelpRegionCode(deviceLocale.regionCode);
  const chosenRegionCode = usePreferencesStore((preferences) => preferences.helpRegionCode);

  // Choosing the device's own region clears the preference, so that the numbers follow the device again.
  const setRegionCode = (regionCode: HelpRegionCode) =>
    usePreferencesStore.setState({ helpRegionCode: regionCode === deviceRegionCode ? null : regionCode });

  return { regionCode: resolveHelpRegionCode(chosenRegionCode ?? deviceRegionCode), setRegionCode };
};
