import type { ReactNode } from 'react';

import { adjustRest, stopRest } from '../../actions/workouts/rest-timer';
import type { Rest } from '../../domain/workouts/draft';
import { REST_STEP_SECONDS } from '../../domain/workouts/rest';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useServices } from '../shell/services-context';
import { RestAlertOffer } from './rest-alert-offer';
import { useCountdown } from './use-timers';

export function RestBar({ rest }: { rest: Rest }): ReactNode {
  const services = useServices();
  const { timeLeft, fractionLeft } = useCountdown(rest);
  return (
    <Column gap="tiny">
      <ProgressBar fraction={fractionLeft} color="strain" />
      <Row wrap justify="space-between">
        <Text
          role="timer"
          aria-label={`Rest: ${timeLeft} left`}
          variant="title"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {timeLeft}
        </Text>
        <Row wrap>
          <Chip
            label={`−${REST_STEP_SECONDS} s`}
            onPress={() => adjustRest(services, -REST_STEP_SECONDS)}
          />
          <Chip
            label={`+${REST_STEP_SECONDS} s`}
            onPress={() => adjustRest(services, REST_STEP_SECONDS)}
          />
          <Chip label="Skip" onPress={() => stopRest(services)} />
        </Row>
      </Row>
      <RestAlertOffer />
    </Column>
  );
}
