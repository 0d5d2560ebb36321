import { useState } from 'react';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import type { Option } from '../../../components/option';
import { OptionSheet } from '../../../components/OptionSheet';
import { useUpdateUserData, useUserData } from '../../../context/StoreContext';
import type { Preferences } from '../../../domain/userData';

interface PreferenceRowProps<Name extends keyof Preferences> extends Pick<
  ListRowProps,
  'title' | 'icon' | 'accent'
> {
  name: Name;
  options: readonly Option<Preferences[Name]>[];
}

/** Shows a preference and saves the option chosen in its sheet. */
export function PreferenceRow<Name extends keyof Preferences>({
  name,
  options,
  ...rowProps
}: PreferenceRowProps<Name>) {
  const value = useUserData((userData) => userData.preferences[name]);
  const updateUserData = useUpdateUserData();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        label={rowProps.title}
        options={options}
        value={value}
        onChange={(nextValue) =>
          updateUserData(({ preferences }) => ({
            preferences: { ...preferences, [name]: nextValue },
          }))
        }
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
