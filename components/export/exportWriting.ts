import moment from 'moment';
import { i18n } from '@/locales/i18n';
import { getServices } from '@/services/registry';
import { requireSyncEngine } from '@/stores/syncEngine';
import { showToast } from '@/stores/toastStore';
import { formatDate } from '@/utils/dates';
import { formatExportText, type RecordKind, sortEntries, sortWorksheets } from '@leeward/domain';

import { createEntryItem, createWorksheetItem } from './exportItems';

const readRecords = async <Kind extends RecordKind>(kind: Kind) => {
  const { repository } = requireSyncEngine();
  await repository.loadKind(kind);
  return repository.cache.getRecords(kind) ?? [];
};

/** Shares the device's copy of the journal and the worksheets, so it works offline and includes unsent changes. */
export const exportWriting = async ({ isIncomplete }: { isIncomplete: boolean }): Promise<void> => {
  const t = i18n.getFixedT(null, ['journal', 'beliefs']);
  const entries = sortEntries(await readRecords('journalEntry'));
  const worksheets = sortWorksheets(await readRecords('beliefWorksheet'));
  const sections = [
    { heading: t('title'), items: entries.map(createEntryItem) },
    { heading: t('beliefs:title'), items: worksheets.map(createWorksheetItem) }
  ].filter(({ items }) => items.length > 0);
  if (sections.length === 0) return showToast({ message: t('export.empty') });

  const now = moment();
  const headerLines = [t('export.heading'), t('export.exportedOn', { date: formatDate(now) })];
  if (isIncomplete) headerLines.push(t('export.incomplete'));
  await getServices().fileSharing.shareFile({
    fileName: t('export.fileName', { date: now.format('YYYY-MM-DD') }),
    mimeType: 'text/plain',
    content: formatExportText(headerLines, sections)
  });
};
