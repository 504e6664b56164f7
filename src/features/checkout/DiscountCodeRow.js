import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useOperation } from '../../api/index.js';
import {
  Badge,
  Button,
  ErrorBanner,
  FormTextField,
  Icon,
  Sheet,
  Text,
  TextButton,
  useZodForm,
} from '../../components/index.js';
import { codeTextSchema } from '../../domain/discountCodes.js';
import { spacing } from '../../theme/index.js';

const codeFormSchema = z.object({ code: codeTextSchema });

function DiscountCodeSheet({ courseId, onApply, onClose }) {
  const { t } = useTranslation('checkout');
  const checkDiscountCode = useOperation('checkDiscountCode');
  const form = useZodForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    async onSubmit({ code }) {
      onApply(await checkDiscountCode.mutateAsync({ courseId, code }));
      onClose();
    },
  });

  return (
    <Sheet
      visible
      title={t('code.add')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={form.formError} />
          <Button
            label={t('common:actions.apply')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormTextField
        form={form}
        name="code"
        label={t('code.label')}
        icon={Tag}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}

/** `discount` is the result of checkDiscountCode, or null. */
export function DiscountCodeRow({ courseId, discount, onChange, disabled }) {
  const { t } = useTranslation('checkout');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (discount) {
    return (
      <View style={styles.row}>
        <Icon icon={Tag} />
        <View style={styles.code}>
          <Text variant="bodyMedium">{discount.code}</Text>
          <Badge
            tone="success"
            label={t(discount.percentOff ? 'code.percentOff' : 'code.amountOff', discount)}
          />
        </View>
        <TextButton
          label={t('common:actions.remove')}
          accessibilityLabel={t('code.remove')}
          disabled={disabled}
          onPress={() => onChange(null)}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <TextButton
        icon={Tag}
        label={t('code.add')}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <DiscountCodeSheet
          courseId={courseId}
          onApply={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  code: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
