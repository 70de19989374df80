import type { ReactElement } from "react";
import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./Field";

type FormFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  numeric?: boolean;
};

/** A text field bound to a form, with its error beside it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  numeric,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...(numeric && { inputMode: "numeric", selectTextOnFocus: true })}
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
