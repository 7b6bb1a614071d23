import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { outlineOf } from '../../domain/templates/template';
import { supersetLetter } from '../../domain/workouts/arrangement';
import type { TemplateWithExercises } from '../../storage/log/library/templates';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ExerciseStill } from '../exercises/exercise-still';
import { useSettings } from '../shell/use-settings';
import { useStartWorkout } from '../workout/use-start-workout';
import { describeItem } from './describe-item';
import { LoadedTemplate } from './loaded-template';
import { TemplateActions } from './template-actions';

function TemplateOverview({ template }: { template: TemplateWithExercises }): ReactNode {
  const { unit } = useSettings();
  const start = useStartWorkout();
  return (
    <>
      <Header title={template.name} />
      <Button label="Start workout" icon="play" onPress={() => start.run(outlineOf(template))} />
      <ListGroup>
        {template.items.map((item, position) => (
          <ListRow
            key={position}
            title={item.exercise.name}
            subtitle={describeItem(item, supersetLetter(template.items, item), unit)}
            leading={<ExerciseStill exercise={item.exercise} />}
            onPress={() => router.navigate(`/exercises/${item.exerciseId}`)}
          />
        ))}
      </ListGroup>
      <TemplateActions template={template} />
    </>
  );
}

export function TemplateScreen(): ReactNode {
  return (
    <Screen>
      <LoadedTemplate>{(template) => <TemplateOverview template={template} />}</LoadedTemplate>
    </Screen>
  );
}
