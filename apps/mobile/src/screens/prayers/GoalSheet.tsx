import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";

import { Button } from "@/components/kit/Button";
import { Card } from "@/components/kit/Card";
import { FormField } from "@/components/kit/FormField";
import { useClose } from "@/components/overlays/overlay-store";
import { requiredNumber } from "@/lib/i18n/field-schemas";
import { useWording } from "@/lib/i18n/useWording";
import { DAILY_PRAYERS, MAX_DAILY_GOAL } from "@/lib/rules/records";
import { changeSettings } from "@/lib/rules/settings";
import { FormSheet } from "@/screens/FormSheet";
import { useSubmit } from "@/screens/usePerform";

import { GoalProgress } from "./GoalProgress";

export function GoalSheet({ current }: { current: number | null }): ReactElement {
  const wording = useWording();
  const { t, digits } = wording;
  const close = useClose();
  const submit = useSubmit();
  const schema = z.object({ goal: requiredNumber(wording, { min: 1, max: MAX_DAILY_GOAL }) });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { goal: digits(current ?? DAILY_PRAYERS.length) },
  });
  const typed = schema.safeParse(useWatch({ control })).data;
  const save = (dailyGoal: number | null): Promise<void> =>
    submit(changeSettings({ dailyGoal })).then(close);

  return (
    <FormSheet title={t("progress.goal")} dirty={formState.isDirty}>
      <FormField
        numeric
        control={control}
        name="goal"
        label={t("progress.goalField")}
        hint={t("progress.goalHint")}
      />
      {typed && (
        <Card look="well">
          <GoalProgress goal={typed.goal} />
        </Card>
      )}
      <Button label={t("common.save")} onPress={handleSubmit(({ goal }) => save(goal))} />
      {current !== null && (
        <Button look="plain" label={t("progress.removeGoal")} onPress={() => save(null)} />
      )}
    </FormSheet>
  );
}
