import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Improvement } from '../../../domain/workouts/records';
import { Badge } from '../../../ui/badge';
import { formatRecord, RECORD_NAMES } from '../../../ui/format-set';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { useSettings } from '../../shell/use-settings';

interface SetRemarksProps {
  previousText: string | null;
  records: Improvement[];
}

/** What stands under a set's row. Of several records it names the first; the summary has them all. */
export function SetRemarks({ previousText, records: [record] }: SetRemarksProps): ReactNode {
  const { unit } = useSettings();
  if (previousText === null && !record) return null;
  return (
    <Column gap="tiny" style={styles.remarks}>
      {previousText !== null && (
        <Text variant="caption" color="textMuted">
          Last time: {previousText}
        </Text>
      )}
      {record && (
        <Row accessible>
          <Badge label="PR" icon="trophy" tone="warning" />
          <Text variant="caption">
            {RECORD_NAMES[record.kind]} {formatRecord(record.kind, record.value, unit)}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  remarks: { paddingHorizontal: SPACE.medium, paddingBottom: SPACE.tiny },
});
