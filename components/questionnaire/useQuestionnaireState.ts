import { useRef, useState } from 'react';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/constants/tokens';
import { updateRecord, useRecord } from '@/hooks/useRecords';
import type { Question } from '@leeward/domain';

const saveAnswer = (attemptId: string, questionId: string, answer: number) =>
  updateRecord('questionnaireAttempt', attemptId, (attempt) => ({
    status: 'in_progress',
    startedAt: new Date().toISOString(),
    submittedAt: null,
    ...attempt,
    answers: { ...attempt?.answers, [questionId]: answer }
  }));

/** `questionIndex` equals `questions.length` on the final page. */
export const useQuestionnaireState = (attemptId: string, questions: Question[]) => {
  const { record, isLoaded } = useRecord('questionnaireAttempt', attemptId);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [saveError, setSaveError] = useState<unknown>(null);
  const advanceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const answers = record?.data.answers ?? {};
  const firstUnansweredIndex = questions.findIndex(({ id }) => answers[id] === undefined);
  // Until the user acts, the position follows the stored answers, which may still be arriving from another device.
  const questionIndex = selectedIndex ?? (firstUnansweredIndex === -1 ? questions.length : firstUnansweredIndex);

  const showQuestion = (index: number) => {
    clearTimeout(advanceTimer.current);
    setSelectedIndex(index);
  };

  const answerQuestion = async (questionId: string, answer: number) => {
    showQuestion(questionIndex);
    try {
      await saveAnswer(attemptId, questionId, answer);
      setSaveError(null);
      // Shows the chosen answer briefly, and keeps a double tap from answering the next statement.
      advanceTimer.current = setTimeout(() => showQuestion(questionIndex + 1), DOUBLE_TAP_TIMEOUT_MS);
    } catch (error) {
      setSaveError(error);
    }
  };

  return { isLoaded, answers, questionIndex, saveError, showQuestion, answerQuestion };
};
