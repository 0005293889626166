import { showSaveError } from './showSaveError';
import { deleteRecord, saveRecord, useRecord } from './useRecords';

export const useFavourite = (contentItemId: string) => {
  const isFavourite = useRecord('favourite', contentItemId).record !== undefined;
  const toggleFavourite = () => {
    const write = isFavourite
      ? deleteRecord('favourite', contentItemId)
      : saveRecord('favourite', contentItemId, { contentItemId, addedAt: new Date().toISOString() });
    write.catch(showSaveError);
  };
  return { isFavourite, toggleFavourite };
};
