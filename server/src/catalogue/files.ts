import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import type { Locale } from '@leeward/domain';

export type LocalizedText = Record<Locale, string>;

const CATALOGUE_FILE_NAME = /\.(json|yaml)$/;

const parseFile = async <Value>(filePath: string): Promise<Value> => {
  const source = await readFile(filePath, 'utf8');
  return filePath.endsWith('.json') ? JSON.parse(source) : parseYaml(source);
};

/** Reads a YAML or JSON list. A catalogue without the file has no entries of that kind. */
export const readCatalogueList = async <Entry>(filePath: string): Promise<Entry[]> =>
  existsSync(filePath) ? parseFile<Entry[]>(filePath) : [];

/** Reads one entry from each YAML or JSON file in `directory`, in file name order. */
export const readCatalogueDirectory = async <Entry>(directory: string): Promise<Entry[]> => {
  if (!existsSync(directory)) return [];
  const fileNames = (await readdir(directory)).filter((fileName) => CATALOGUE_FILE_NAME.test(fileName)).sort();
  return Promise.all(fileNames.map((fileName) => parseFile<Entry>(path.join(directory, fileName))));
};
