import path from 'node:path';
import { type CompassTip, LOCALES } from '@leeward/domain';

import { type LocalizedText, readCatalogueList } from '../catalogue/files';

import type { CompassStore } from './store';

type TipSource = Pick<CompassTip, 'patternA' | 'patternB' | 'kind'> & { title: LocalizedText; text: LocalizedText };

const convertTip = ({ patternA, patternB, kind, title, text }: TipSource): CompassTip[] =>
  LOCALES.map((locale) => ({
    id: [patternA, patternB, kind, locale].join('-'),
    patternA,
    patternB,
    kind,
    locale,
    title: title[locale],
    text: text[locale]
  }));

export const loadCompassCatalogue = async (store: CompassStore, contentDirectory: string): Promise<void> => {
  const sources = await readCatalogueList<TipSource>(path.join(contentDirectory, 'compass-tips.yaml'));
  await store.addCatalogueTips(sources.flatMap(convertTip));
};
