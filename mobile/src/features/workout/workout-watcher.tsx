import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { discardWorkout, finishWorkout } from '../../actions/workouts/finish-workout';
import { completeRest } from '../../actions/workouts/rest-timer';
import { doneExercises, isForgotten } from '../../domain/workouts/finish';
import { countSets } from '../../domain/workouts/lifting';
import { formatCount } from '../../ui/format-number';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';
import { useActiveWorkout } from './use-active-workout';

function useIsInFront(): boolean {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state !== 'background';
}

/** In the background the notification ends the rest, and a timer here would cancel it. */
function useBuzzAtEndOfRest(isInFront: boolean): void {
  const services = useServices();
  const rest = useActiveWorkout((state) => state.workout?.rest);
  useEffect(() => {
    if (!rest || !isInFront) return;
    const timer = setTimeout(
      () => completeRest(services, rest),
      Math.max(0, rest.endsAtMs - services.clock.nowMs()),
    );
    return () => clearTimeout(timer);
  }, [services, rest, isInFront]);
}

function useAskAboutForgottenWorkout(isInFront: boolean): void {
  const { activeWorkout, clock, dialogs } = useServices();
  const askedAboutId = useRef<string>(null);
  const discard = useAction('Couldn’t discard the workout', discardWorkout);
  const finish = useAction('Couldn’t finish the workout', (services) =>
    finishWorkout(services, (id) => router.navigate(`/workout/${id}/summary`)),
  );

  const askIfForgotten = useEffectEvent(() => {
    const { workout } = activeWorkout.getState();
    if (!workout || !isForgotten(workout, clock.nowMs())) return;
    if (askedAboutId.current === workout.id) return;

    askedAboutId.current = workout.id;
    const doneCount = countSets(doneExercises(workout.exercises));
    const finishItem = { label: 'Finish workout', onPress: () => finish.run() };
    const discardItem = {
      label: 'Discard workout',
      isDestructive: true,
      onPress: () => discard.run(),
    };
    dialogs.showMenu({
      title: 'Still working out?',
      message: `Your workout began over 12 hours ago and has ${formatCount(doneCount, 'ticked set')}.`,
      items: doneCount > 0 ? [finishItem, discardItem] : [discardItem],
    });
  });
  useEffect(() => {
    if (isInFront) askIfForgotten();
  }, [isInFront]);
}

/** Looks after the running workout on every screen. It draws nothing. */
export function WorkoutWatcher(): ReactNode {
  const isInFront = useIsInFront();
  useBuzzAtEndOfRest(isInFront);
  useAskAboutForgottenWorkout(isInFront);
  return null;
}
