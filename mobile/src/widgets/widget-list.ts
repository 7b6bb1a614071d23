import type { ScoreKind } from '../domain/scores/daily-score';

export interface WidgetKind {
  /** A native class has this name. Changing it removes the widget from users' home screens. */
  name: string;
  label: string;
  description: string;
  scoreKinds: ScoreKind[];
}

/** The widgets of both phones. The native configuration and the adapters share this list. */
export const WIDGET_KINDS: WidgetKind[] = [
  {
    name: 'AllScores',
    label: 'Today’s scores',
    description: 'Sleep, Recovery and Strain side by side.',
    scoreKinds: ['sleep', 'recovery', 'strain'],
  },
  {
    name: 'SleepScore',
    label: 'Sleep',
    description: 'Last night’s Sleep score.',
    scoreKinds: ['sleep'],
  },
  {
    name: 'RecoveryScore',
    label: 'Recovery',
    description: 'Today’s Recovery score.',
    scoreKinds: ['recovery'],
  },
  {
    name: 'StrainScore',
    label: 'Strain',
    description: 'Today’s Strain so far.',
    scoreKinds: ['strain'],
  },
];
