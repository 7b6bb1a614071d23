import { orderBy, partition } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';

import type { ImportPreview } from '../../actions/import/preview-import';
import type { Exercise } from '../../domain/exercises/exercise';
import { setsByName } from '../../domain/import/matches';
import { formatCount } from '../../ui/format-number';
import { ListRow } from '../../ui/list-row';
import { PagedGroup } from '../../ui/paged-group';
import { Section } from '../../ui/section';
import { ExercisePicker } from '../exercises/exercise-picker';
import { ExerciseStill } from '../exercises/exercise-still';
import { useServices } from '../shell/services-context';

const PAGE_SIZE = 30;

interface NameInFile {
  name: string;
  setCount: number;
}

interface NameMatchesProps {
  preview: ImportPreview;
  onChange(name: string, exercise: Exercise | null): void;
}

export function NameMatches({ preview, onChange }: NameMatchesProps): ReactNode {
  const { workouts, matches } = preview;
  const { dialogs } = useServices();
  const [nameToMatch, setNameToMatch] = useState<string | null>(null);
  const names = useMemo(() => {
    const counted = Array.from(setsByName(workouts), ([name, sets]) => ({
      name,
      setCount: sets.length,
    }));
    return orderBy(counted, ['setCount'], ['desc']);
  }, [workouts]);
  const [matched, unmatched] = partition(names, ({ name }) => Boolean(matches.get(name)));

  function offerChange(name: string): void {
    const exercise = matches.get(name);
    if (!exercise) return setNameToMatch(name);
    dialogs.showMenu({
      title: name,
      message: `Matched to ${exercise.name}`,
      items: [
        { label: 'Choose another exercise', onPress: () => setNameToMatch(name) },
        { label: 'Make it a custom exercise', onPress: () => onChange(name, null) },
      ],
    });
  }

  function renderRow({ name, setCount }: NameInFile): ReactNode {
    const exercise = matches.get(name);
    const sets = formatCount(setCount, 'set');
    return (
      <ListRow
        key={name}
        title={name}
        subtitle={exercise ? `${sets} → ${exercise.name}` : sets}
        leading={<ExerciseStill exercise={exercise ?? { animationKey: null }} size={40} />}
        onPress={() => offerChange(name)}
      />
    );
  }

  return (
    <>
      {unmatched.length > 0 && (
        <Section
          title="New custom exercises"
          footnote="The library has no sure match for these. Tap one to choose a match yourself."
        >
          <PagedGroup items={unmatched} pageSize={PAGE_SIZE}>
            {renderRow}
          </PagedGroup>
        </Section>
      )}
      {matched.length > 0 && (
        <Section title="Matched exercises" footnote="Tap one to change its match.">
          <PagedGroup items={matched} pageSize={PAGE_SIZE}>
            {renderRow}
          </PagedGroup>
        </Section>
      )}
      {nameToMatch !== null && (
        <ExercisePicker
          title={`Match ${nameToMatch}`}
          onPick={([exercise]) => onChange(nameToMatch, exercise)}
          onClose={() => setNameToMatch(null)}
        />
      )}
    </>
  );
}
