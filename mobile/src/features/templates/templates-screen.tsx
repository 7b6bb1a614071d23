import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PROGRAMS } from '../../domain/templates/programs';
import { outlineOf } from '../../domain/templates/template';
import { readTemplates, type TemplateWithExercises } from '../../storage/log/library/templates';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { Loaded } from '../shell/loaded';
import { useStored } from '../shell/use-stored';
import { useStartWorkout } from '../workout/use-start-workout';

function TemplateRow({ template }: { template: TemplateWithExercises }): ReactNode {
  const start = useStartWorkout();
  const exerciseNames = template.items.map((item) => item.exercise.name).join(', ');
  return (
    <Row gap="medium">
      <Touchable
        aria-label={template.name}
        accessibilityHint={exerciseNames}
        onPress={() => router.navigate(`/templates/${template.id}`)}
        style={styles.words}
      >
        <Text variant="strong">{template.name}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {exerciseNames}
        </Text>
      </Touchable>
      <Button
        label="Start"
        spokenLabel={`Start ${template.name}`}
        variant="secondary"
        onPress={() => start.run(outlineOf(template))}
      />
    </Row>
  );
}

function TemplateSections({ templates }: { templates: TemplateWithExercises[] }): ReactNode {
  const rowsOf = (belongs: (template: TemplateWithExercises) => boolean): ReactNode[] =>
    templates
      .filter(belongs)
      .map((template) => <TemplateRow key={template.id} template={template} />);
  const ownRows = rowsOf((template) => !template.isBuiltIn);
  const hint = 'You can also duplicate one from below, or save a finished workout as a template.';
  return (
    <>
      <Section title="My templates" footnote={ownRows.length === 0 ? hint : undefined}>
        <ListGroup>
          {ownRows}
          <ListRow
            icon="add"
            title="New template"
            onPress={() => router.navigate('/templates/new')}
          />
        </ListGroup>
      </Section>
      {PROGRAMS.map((program) => (
        <Section key={program.name} title={program.name} footnote={program.schedule}>
          <ListGroup>
            {rowsOf((template) => program.templates.some(({ id }) => id === template.id))}
          </ListGroup>
        </Section>
      ))}
    </>
  );
}

export function TemplatesScreen(): ReactNode {
  const query = useStored({
    key: ['templates'],
    topics: ['templates', 'exercises'],
    read: ({ log }) => readTemplates(log),
  });
  return (
    <Screen>
      <Header title="Templates" />
      <Loaded query={query}>{(templates) => <TemplateSections templates={templates} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: SPACE.hair, paddingVertical: SPACE.medium },
});
