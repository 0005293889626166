import { saveRecord } from '@/hooks/useRecords';
import { type BeliefWorksheetData, hasWorksheetAnswer, isEqualJson, resolveWorksheetStatus } from '@leeward/domain';

/** Stores successive versions of one open worksheet. `storedData` is null for a new one. */
export const createWorksheetWriter = (id: string, storedData: BeliefWorksheetData | null) => {
  let baseData = storedData;
  let latestValues: BeliefWorksheetData;
  let previousWrite: Promise<unknown> = Promise.resolve();

  const writeLatestValues = async () => {
    const isUnchanged = baseData ? isEqualJson(latestValues, baseData) : !hasWorksheetAnswer(latestValues);
    if (isUnchanged) return;
    const data = { ...latestValues, status: resolveWorksheetStatus(latestValues) };
    await saveRecord('beliefWorksheet', id, data, { baseData });
    baseData = data;
  };

  return {
    // Writes run in sequence, because each needs the result of the previous one as its base. Keystrokes can outpace
    // the storage, so a write takes the newest values when its turn comes.
    writeWorksheet: (values: BeliefWorksheetData): Promise<void> => {
      latestValues = values;
      const write = previousWrite.then(writeLatestValues, writeLatestValues);
      previousWrite = write;
      return write;
    },
    setBaseData: (data: BeliefWorksheetData) => {
      baseData = data;
    }
  };
};
