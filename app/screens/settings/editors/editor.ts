import type { ComponentType } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { UserData } from '../../../domain/userData';
import type { Localizer } from '../../../i18n/localizer';
import type { IsoDate } from '../../../utils/isoDate';

export interface EditorContext {
  userData: UserData;
  today: IsoDate;
  localizer: Localizer;
  /** The id of a record that this form adds. It is constant, so saving twice adds one record. */
  recordId: string;
}

/** The fields, validation and saving of one setting. Onboarding and Settings share them. */
export interface Editor<Input extends FieldValues, Output = Input> {
  /** Reads the form through `useFormContext`. */
  Fields: ComponentType;
  /** `onChange` suits values that are picked, and so are never half typed. */
  validationMode: 'onChange' | 'onSubmit';
  getValues(context: EditorContext): Input;
  createSchema(context: EditorContext): z.ZodType<Output, Input>;
  applyValues(values: Output, context: EditorContext): Partial<UserData>;
}
