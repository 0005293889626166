import { Platform, Switch } from 'react-native';
import { COLORS } from '@/constants/tokens';

import type { IconData } from './Icon';
import { ListRow } from './ListRow';

// react-native-web ignores thumbColor while the switch is on.
const WEB_PROPS = Platform.select({ web: { activeThumbColor: COLORS.white } });

type Props = { icon: IconData; title: string; subtitle?: string; isOn: boolean; onChange: (isOn: boolean) => void };

export const SwitchRow = ({ isOn, onChange, ...rowProps }: Props) => (
  <ListRow
    {...rowProps}
    trailing={
      <Switch
        aria-label={rowProps.title}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: COLORS.outline, true: COLORS.sea }}
        thumbColor={COLORS.white}
        style={Platform.select({ web: { height: 26 } })}
        {...WEB_PROPS}
      />
    }
  />
);
