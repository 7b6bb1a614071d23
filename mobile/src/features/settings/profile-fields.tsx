import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';

import { yearOf } from '../../domain/calendar';
import {
  profileFormSchema,
  toTypedProfile,
  type Profile,
  type TypedProfile,
} from '../../domain/profile-form';
import { SLEEP_NEED_LIMITS_MIN } from '../../domain/settings';
import { WEIGHT_UNITS } from '../../domain/units';
import { Card } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { formatDuration } from '../../ui/format-time';
import { Column } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { useToday } from '../shell/use-today';

const SLEEP_NEED_STEP_MIN = 15;
const UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

type ProfileForm = UseFormReturn<TypedProfile, unknown, Profile>;

export function useProfileForm(profile: Profile): ProfileForm {
  return useForm({
    defaultValues: toTypedProfile(profile),
    resolver: zodResolver(profileFormSchema(yearOf(useToday()))),
  });
}

export function ProfileFields({ control }: Pick<ProfileForm, 'control'>): ReactNode {
  const sleepNeed = useController({ control, name: 'sleepNeedMin' }).field;
  const unit = useController({ control, name: 'unit' }).field;
  return (
    <Card>
      <Column gap="tiny">
        <Text variant="label" color="textMuted">
          Sleep need
        </Text>
        <Stepper
          label="sleep need"
          value={sleepNeed.value}
          step={SLEEP_NEED_STEP_MIN}
          limits={SLEEP_NEED_LIMITS_MIN}
          format={formatDuration}
          onChange={sleepNeed.onChange}
        />
      </Column>
      <Column gap="tiny">
        <Text variant="label" color="textMuted">
          Weight unit
        </Text>
        <SegmentedControl
          label="Weight unit"
          options={UNIT_OPTIONS}
          value={unit.value}
          onChange={unit.onChange}
        />
      </Column>
      <FormField
        control={control}
        name="birthYear"
        label="Year of birth"
        inputMode="numeric"
        maxLength={4}
        hint="Your age sets your heart-rate zones."
      />
      <FormField
        control={control}
        name="maxHeartRateBpm"
        label="Maximum heart rate"
        unit="bpm"
        placeholder="Optional"
        inputMode="numeric"
        maxLength={3}
        hint="Left empty, it is 220 minus your age."
      />
    </Card>
  );
}
