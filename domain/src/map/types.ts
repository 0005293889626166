import type { Dimension, Pattern, Strength, Trigger } from './dimensions';

export type Question = { id: string; order: number; text: string; dimension: Dimension; reverse: boolean };

/** Maps a question id to a rating from 1 to 5. */
export type Answers = Record<string, number>;

export type PatternScores = Record<Pattern, number>;

/** The user's answer that best explains why a technique was picked. */
export type TechniqueReason = { techniqueId: string; dimension: Dimension; questionId: string; answer: number };

export type AutopilotMap = {
  id: string;
  userId: string;
  attemptId: string;
  patternScores: PatternScores;
  dominantPattern: Pattern;
  secondaryPattern: Pattern;
  triggers: Trigger[];
  strengths: Strength[];
  techniqueIds: string[];
  techniqueReasons: TechniqueReason[];
  createdAt: string;
};
