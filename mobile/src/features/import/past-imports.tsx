import type { ReactNode } from 'react';

import { undoImport } from '../../actions/import/import-log';
import { localDateAt } from '../../domain/zoned-time';
import { readImports, type PastImport } from '../../storage/log/import/imports';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format-number';
import { formatDate } from '../../ui/format-time';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Loaded } from '../shell/loaded';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';
import { useStored } from '../shell/use-stored';

function PastImportRow({ past, onUndone }: { past: PastImport; onUndone(): void }): ReactNode {
  const { clock } = useServices();
  const workouts = formatCount(past.workoutCount, 'workout');
  const date = formatDate(localDateAt(past.importedAtMs, clock.zone()), 'full');
  const undo = useAction('Couldn’t undo the import', async (services) => {
    const isConfirmed = await services.dialogs.confirm({
      title: 'Undo this import?',
      message: `This removes its ${workouts}, with any changes that you made since. Workouts that you logged here stay.`,
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport(services, past.id);
    onUndone();
  });
  return (
    <ListRow
      title={`${workouts} from ${past.source}`}
      subtitle={`${date}\n${past.fileName}`}
      trailing={
        <Button
          label="Undo"
          spokenLabel={`Undo the import of ${past.fileName}`}
          variant="secondary"
          isBusy={undo.isRunning}
          onPress={undo.run}
        />
      }
    />
  );
}

export function PastImports({ onUndone }: { onUndone(): void }): ReactNode {
  const query = useStored({
    key: ['imports'],
    topics: ['workouts'],
    read: ({ log }) => readImports(log),
  });
  return (
    <Loaded query={query}>
      {(imports) =>
        imports.length > 0 && (
          <Section title="Earlier imports">
            <ListGroup>
              {imports.map((past) => (
                <PastImportRow key={past.id} past={past} onUndone={onUndone} />
              ))}
            </ListGroup>
          </Section>
        )
      }
    </Loaded>
  );
}
