import { array, boolean, type InferType, number, object, string } from 'yup';

import { BREATH_PHASES, FIRST_AID_NEEDS, PLAYABLE_TYPES } from '../../../../domain/src/content/types';
import { PATTERNS, TRIGGERS } from '../../../../domain/src/map/dimensions';

const UNKNOWN_KEYS_MESSAGE = '${path} has unknown keys: ${properties}';

const translationsSchema = object({ en: string().required(), es: string().required() }).exact(UNKNOWN_KEYS_MESSAGE);

const createTagsSchema = <Tag extends string>(tags: readonly Tag[]) =>
  array(string().oneOf(tags).required()).default([]);

const phaseSchema = object({
  phase: string().oneOf(BREATH_PHASES).required(),
  seconds: number().positive().required(),
  say: translationsSchema.optional().default(undefined)
}).exact(UNKNOWN_KEYS_MESSAGE);

const breathingSchema = object({
  repeat: number().integer().positive().required(),
  phases: array(phaseSchema).min(1).required()
}).exact(UNKNOWN_KEYS_MESSAGE);

const stepSchema = object({
  title: translationsSchema.required(),
  animation: string().required()
}).exact(UNKNOWN_KEYS_MESSAGE);

const scriptEntrySchema = object({
  say: translationsSchema.optional().default(undefined),
  pause: number().positive(),
  breathe: breathingSchema.optional().default(undefined),
  step: stepSchema.optional().default(undefined)
})
  .exact(UNKNOWN_KEYS_MESSAGE)
  .test(
    'single-key',
    '${path} must have exactly one of the keys say, pause, breathe and step',
    (entry) => Object.keys(entry).length === 1
  );

export const itemSchema = object({
  type: string().oneOf(PLAYABLE_TYPES).required(),
  title: translationsSchema.required(),
  description: translationsSchema.required(),
  isPremium: boolean().required(),
  firstAidNeeds: createTagsSchema(FIRST_AID_NEEDS),
  patternTags: createTagsSchema(PATTERNS),
  triggerTags: createTagsSchema(TRIGGERS),
  isSleepItem: boolean().default(false),
  isBundled: boolean().default(false),
  isLessonVideo: boolean().default(false),
  soundscape: string(),
  script: array(scriptEntrySchema).default([])
})
  .label('item')
  .exact(UNKNOWN_KEYS_MESSAGE)
  .test(
    'sound-source',
    'type "sound" requires a soundscape and no script',
    ({ type, soundscape, script }) => type !== 'sound' || Boolean(soundscape && !script)
  )
  .test(
    'narration-source',
    'every type but "sound" requires a script and no soundscape',
    ({ type, soundscape, script }) => type === 'sound' || Boolean(script?.length && !soundscape)
  )
  .test(
    'first-step',
    'type "video" requires script[0] to be a step',
    ({ type, script }) => type !== 'video' || Boolean(script?.[0]?.step)
  );

export type Translations = InferType<typeof translationsSchema>;
export type Breathing = InferType<typeof breathingSchema>;
export type ScriptEntry = InferType<typeof scriptEntrySchema>;
export type SourceItem = InferType<typeof itemSchema> & { id: string };
