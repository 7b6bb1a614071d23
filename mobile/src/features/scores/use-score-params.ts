import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import type { LocalDate } from '../../domain/calendar';
import { SCORE_KINDS, type ScoreKind } from '../../domain/scores/daily-score';
import { useToday } from '../shell/use-today';

// A link from outside the app can hold anything.
const paramsSchema = z.object({
  kind: z.enum(SCORE_KINDS).catch('sleep'),
  date: z.iso.date().nullable().catch(null),
});

export function useScoreParams(): { kind: ScoreKind; date: LocalDate } {
  const today = useToday();
  const { kind, date } = paramsSchema.parse(useLocalSearchParams());
  return { kind, date: date ?? today };
}
