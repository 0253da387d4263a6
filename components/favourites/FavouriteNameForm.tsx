// The form for a favourite's name.
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { nameProblem } from '../../domain/slips/favourite';
import { useI18n } from '../../hooks/useI18n';
import { AppButton } from '../common/buttons';
import { LabelledInput, type OneField } from '../common/LabelledInput';

export interface FavouriteNameFormProps {
  name?: string;
  /** False if it could not be stored. The form then stays, with its text. */
  onSave: (name: string) => Promise<boolean>;
  onSaved: () => void;
}

export function FavouriteNameForm({
  name = '',
  onSave,
  onSaved,
}: FavouriteNameFormProps): ReactElement {
  const { t } = useI18n();
  const {
    control,
    handleSubmit,
    setError,
    formState: { isSubmitting },
  } = useForm<OneField>({ defaultValues: { text: name } });
  const submit = handleSubmit(async ({ text }) => {
    if (await onSave(text)) return onSaved();
    setError('text', { message: t('storage.writeFailed', { what: t('storage.what.favourites') }) });
  });

  function validate(text: string): string | undefined {
    const problem = nameProblem(text);
    return problem && t(`favourites.nameError.${problem}`);
  }

  return (
    <>
      <LabelledInput
        autoFocus
        control={control}
        label={t('favourites.name')}
        validate={validate}
        returnKeyType="done"
        onSubmitEditing={() => isSubmitting || submit()}
        testID="favourite-name"
      />
      <AppButton kind="main" label={t('common.save')} onPress={submit} testID="favourite-save" />
    </>
  );
}
