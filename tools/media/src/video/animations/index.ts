import type { Animation } from '../scene';

import { BOUNDARY_ANIMATIONS } from './boundaries';
import { CONFLICT_ANIMATIONS } from './conflict';
import { CONVERSATION_ANIMATIONS } from './conversation';
import { DIAGRAM_ANIMATIONS } from './diagrams';
import { HAND_ANIMATIONS } from './hands';
import { REPAIR_ANIMATIONS } from './repair';
import { SEATED_ANIMATIONS } from './seated';
import { STANDING_ANIMATIONS } from './standing';

export const ANIMATIONS: Record<string, Animation> = {
  ...SEATED_ANIMATIONS,
  ...STANDING_ANIMATIONS,
  ...HAND_ANIMATIONS,
  ...CONVERSATION_ANIMATIONS,
  ...CONFLICT_ANIMATIONS,
  ...REPAIR_ANIMATIONS,
  ...BOUNDARY_ANIMATIONS,
  ...DIAGRAM_ANIMATIONS
};

export const getAnimation = (key: string) => {
  const animation = ANIMATIONS[key];
  if (!animation) {
    throw new Error(`Unknown animation "${key}". Expected one of: ${Object.keys(ANIMATIONS).join(', ')}.`);
  }
  return animation;
};
