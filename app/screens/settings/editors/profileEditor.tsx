import { Controller, useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { bindField } from '../../../components/form/bindField';
import { TextField } from '../../../components/form/TextField';
import { useLocalizer } from '../../../context/LocalizerContext';
import { allowBlank, createTextSchema } from '../../../i18n/fieldSchemas';
import type { Editor } from './editor';

const FIELD_NAMES = ['fullName', 'jobTitle', 'employer'] as const;
type FieldName = (typeof FIELD_NAMES)[number];
type ProfileValues = Record<FieldName, string>;

function ProfileFields() {
  const { t } = useLocalizer();
  const { control } = useFormContext<ProfileValues>();
  return (
    <>
      <Card className="gap-4">
        {FIELD_NAMES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={(state) => (
              <TextField
                {...bindField(state)}
                label={t(`settings.profile.${name}`)}
                autoCapitalize="words"
                autoComplete={name === 'fullName' ? 'name' : 'off'}
                autoCorrect={false}
              />
            )}
          />
        ))}
      </Card>
      <Footnote icon="document-text-outline">{t('settings.profile.note')}</Footnote>
    </>
  );
}

export const profileEditor: Editor<ProfileValues, Record<FieldName, string | null>> = {
  Fields: ProfileFields,
  validationMode: 'onSubmit',
  getValues: ({ userData: { profile } }) => ({
    fullName: profile.fullName ?? '',
    jobTitle: profile.jobTitle ?? '',
    employer: profile.employer ?? '',
  }),
  createSchema({ localizer }) {
    const textSchema = allowBlank(createTextSchema(localizer));
    return z.object({ fullName: textSchema, jobTitle: textSchema, employer: textSchema });
  },
  applyValues: (values, { userData }) => ({ profile: { ...userData.profile, ...values } }),
};
