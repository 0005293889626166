import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { ValidationError } from 'yup';

import { ITEMS_DIRECTORY } from '../paths';

import { itemSchema, type SourceItem } from './itemSchema';

const KEBAB_CASE = /^[a-z0-9]+(-[a-z0-9]+)*$/;

export const listItemIds = () =>
  readdirSync(ITEMS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .map((fileName) => path.basename(fileName, '.yaml'));

/** Throws one error that lists every invalid field. */
export const parseItem = (id: string, yamlText: string): SourceItem => {
  if (!KEBAB_CASE.test(id)) throw new Error(`id "${id}" must be kebab-case`);
  const source: unknown = parse(yamlText);
  try {
    itemSchema.validateSync(source, { strict: true, abortEarly: false });
  } catch (error) {
    throw error instanceof ValidationError ? new Error(error.errors.join('\n')) : error;
  }
  return { id, ...itemSchema.cast(source) };
};

export const loadItem = (id: string) => parseItem(id, readFileSync(path.join(ITEMS_DIRECTORY, `${id}.yaml`), 'utf8'));
