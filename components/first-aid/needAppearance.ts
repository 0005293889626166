import type { IconData } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/tokens';
import collapseIcon from '@iconify-icons/mdi/arrow-collapse';
import fireIcon from '@iconify-icons/mdi/fire';
import forumIcon from '@iconify-icons/mdi/forum-outline';
import heartPulseIcon from '@iconify-icons/mdi/heart-pulse';
import thoughtIcon from '@iconify-icons/mdi/thought-bubble-outline';
import wavesIcon from '@iconify-icons/mdi/waves';
import nightIcon from '@iconify-icons/mdi/weather-night';
import windIcon from '@iconify-icons/mdi/weather-windy';
import type { FirstAidNeed } from '@leeward/domain';

export const NEED_APPEARANCE: Record<FirstAidNeed, { icon: IconData; color: ColorName }> = {
  insomnia: { icon: nightIcon, color: 'freeze' },
  stress: { icon: windIcon, color: 'sea' },
  tension: { icon: collapseIcon, color: 'lamp' },
  anxiety: { icon: heartPulseIcon, color: 'fawn' },
  anger: { icon: fireIcon, color: 'fight' },
  overwhelm: { icon: wavesIcon, color: 'freeze' },
  difficult_conversation: { icon: forumIcon, color: 'sea' },
  night_racing_thoughts: { icon: thoughtIcon, color: 'fawn' }
};
