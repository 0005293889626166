import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useRecord } from '@/hooks/useRecords';
import { useRouteParams } from '@/hooks/useRouteParams';
import { createId } from '@/utils/createId';
import { CommonActions, useNavigation } from '@react-navigation/native';

import { WorksheetFlow } from './WorksheetFlow';

/** An id that has no record yet opens a new worksheet. */
export const BeliefWorksheetScreen = () => {
  const { t } = useTranslation('beliefs');
  const navigation = useNavigation();
  const { worksheetId, entryId } = useRouteParams<'BeliefWorksheet'>() ?? {};
  const { record, isLoaded } = useRecord('beliefWorksheet', worksheetId);

  // The id is a route parameter, so that a restored route reopens the same worksheet.
  useEffect(() => {
    if (!worksheetId) navigation.dispatch(CommonActions.setParams({ worksheetId: createId() }));
  }, [navigation, worksheetId]);

  if (!worksheetId || !isLoaded) {
    return (
      <Screen title={t('worksheet')}>
        <Spinner />
      </Screen>
    );
  }
  return (
    <WorksheetFlow key={worksheetId} worksheetId={worksheetId} storedData={record?.data ?? null} entryId={entryId} />
  );
};
