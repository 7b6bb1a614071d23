import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { dismissEndedLink, leaveCoach } from '../../../actions/coaching/coaches';
import type { Services } from '../../../actions/services';
import { SHARED_KINDS, SWITCH_FIELDS, type Coach } from '../../../domain/coaching/sharing';
import { localDateAt, type Zone } from '../../../domain/zoned-time';
import { Badge } from '../../../ui/badge';
import { formatDate } from '../../../ui/format-time';
import { IconDisc } from '../../../ui/icon-disc';
import { Column, Row } from '../../../ui/layout';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { useServices } from '../../shell/services-context';
import { useAction } from '../../shell/use-action';
import { ShareSwitch } from './share-switch';

function describeLink({ status, joinedAt }: Coach, zone: Zone): string {
  if (status === 'ended') return 'Sharing has stopped. To join again, ask for a new invite code.';
  if (status === 'left') {
    return 'You have left. What you shared is erased as soon as the service can be reached.';
  }
  return `Joined ${formatDate(localDateAt(Date.parse(joinedAt), zone), 'full')}`;
}

async function askAndLeave(services: Services, coach: Coach): Promise<void> {
  const isConfirmed = await services.dialogs.confirm({
    title: `Leave ${coach.coachDisplayName}?`,
    message:
      'Sharing stops. Their plans and all that you sent them are erased from the coaching service. Your workouts stay on this phone.',
    confirmLabel: 'Leave',
    isDestructive: true,
  });
  if (isConfirmed) await leaveCoach(services, coach.coachId);
}

function CoachHeading({ coach }: { coach: Coach }): ReactNode {
  const { clock } = useServices();
  return (
    <Row gap="medium" style={styles.heading}>
      <IconDisc icon="person" size={44} />
      <Column grow gap="hair">
        <Row wrap>
          <Text role="heading" variant="strong">
            {coach.coachDisplayName}
          </Text>
          {coach.status === 'ended' && <Badge tone="warning" label="Ended" />}
        </Row>
        <Text variant="caption" color="textMuted">
          {describeLink(coach, clock.zone())}
        </Text>
      </Column>
    </Row>
  );
}

export function CoachCard({ coach }: { coach: Coach }): ReactNode {
  const { coachId, status } = coach;
  const leave = useAction('Couldn’t leave', askAndLeave);
  const dismiss = useAction('Couldn’t remove it', dismissEndedLink);
  return (
    <ListGroup>
      <CoachHeading coach={coach} />
      {status !== 'left' &&
        SHARED_KINDS.map((kind) => (
          <ShareSwitch
            key={`${kind}-${status}`}
            coachId={coachId}
            kind={kind}
            isOn={coach[SWITCH_FIELDS[kind]]}
            isDisabled={status === 'ended'}
          />
        ))}
      {status === 'active' && (
        <ListRow icon="exit-outline" title="Leave" isDestructive onPress={() => leave.run(coach)} />
      )}
      {status === 'ended' && (
        <ListRow
          icon="trash-outline"
          title="Remove"
          isDestructive
          onPress={() => dismiss.run(coachId)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACE.large },
});
