// The form for a typed play-order number.
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ORDER_NUMBER_DIGITS, readOrderNumber, withoutSeparators } from '../../domain/orderNumber';
import { useWording } from '../../hooks/useWording';
import { Action } from '../common/buttons';
import { LabelledInput, type OneField } from '../common/LabelledInput';
import { Tile } from '../common/layout';
import { Note } from '../common/Txt';

export interface OrderNumberFormProps {
  disabled: boolean;
  onNumber: (orderNumber: string) => void;
}

export function OrderNumberForm({ disabled, onNumber }: OrderNumberFormProps): ReactElement {
  const { t } = useWording();
  const { control, handleSubmit } = useForm<OneField>({ defaultValues: { text: '' } });
  const submit = handleSubmit(({ text }) => disabled || onNumber(withoutSeparators(text)));
  return (
    <Tile>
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
      <Action
        kind="main"
        label={t('check.submit')}
        disabled={disabled}
        onPress={submit}
        testID="check-order"
      />
      <Note>{t('check.orderHint')}</Note>
    </Tile>
  );
}
