import { useState } from 'react';
import { saveLessonAnswers } from '@/hooks/useCourses';
import { getSaveErrorMessage, useRecord } from '@/hooks/useRecords';

/** Text that is being written to the device, or that could not be written. */
type UnsavedAnswer = { text: string; errorMessage?: string };

/** Saves on every change. A saved answer is read from its record, so an edit from another device appears in the field. */
export const useExerciseAnswers = (lessonId: string) => {
  const { record, isLoaded } = useRecord('lessonProgress', lessonId);
  const [unsavedAnswers, setUnsavedAnswers] = useState<Record<string, UnsavedAnswer | undefined>>({});

  const saveAnswer = async (promptId: string, text: string) => {
    setUnsavedAnswers((answers) => ({ ...answers, [promptId]: { ...answers[promptId], text } }));
    const failedAnswer = await saveLessonAnswers(lessonId, { [promptId]: text }).then(
      () => undefined,
      (error: unknown) => ({ text, errorMessage: getSaveErrorMessage(error) })
    );
    // If the user has typed more meanwhile, the later save sets the state.
    setUnsavedAnswers((answers) =>
      answers[promptId]?.text === text ? { ...answers, [promptId]: failedAnswer } : answers
    );
  };

  const getAnswer = (promptId: string): UnsavedAnswer =>
    unsavedAnswers[promptId] ?? { text: record?.data.answers[promptId] ?? '' };
  const failedPromptIds = Object.keys(unsavedAnswers).filter((promptId) => getAnswer(promptId).errorMessage);
  const retryFailedSaves = () =>
    failedPromptIds.forEach((promptId) => void saveAnswer(promptId, getAnswer(promptId).text));

  return {
    isLoaded,
    getAnswer,
    saveAnswer,
    hasFailedSave: failedPromptIds.length > 0,
    retryFailedSaves,
    discardUnsavedAnswers: () => setUnsavedAnswers({})
  };
};
