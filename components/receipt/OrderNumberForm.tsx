// The form for a typed play-order number.
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  ORDER_NUMBER_DIGITS,
  readOrderNumber,
  withoutSeparators,
} from '../../domain/orders/orderNumber';
import { useI18n } from '../../hooks/useI18n';
import { Note } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { LabelledInput, type OneField } from '../common/LabelledInput';
import { AppCard } from '../common/layout';

export interface OrderNumberFormProps {
  disabled: boolean;
  onNumber: (orderNumber: string) => void;
}

export function OrderNumberForm({ disabled, onNumber }: OrderNumberFormProps): ReactElement {
  const { t } = useI18n();
  const { control, handleSubmit } = useForm<OneField>({ defaultValues: { text: '' } });
  const submit = handleSubmit(({ text }) => disabled || onNumber(withoutSeparators(text)));
  return (
    <AppCard>
      <LabelledInput
        control={control}
        label={t('check.orderNumber')}
        validate={(text) =>
          readOrderNumber(text) ? undefined : t('check.orderError', ORDER_NUMBER_DIGITS)
        }
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
        testID="order-number"
      />
      <AppButton
        kind="main"
        label={t('check.submit')}
        disabled={disabled}
        onPress={submit}
        testID="check-order"
      />
      <Note>{t('check.orderHint')}</Note>
    </AppCard>
  );
}
