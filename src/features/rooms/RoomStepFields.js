import { useTranslation } from 'react-i18next';

import {
  FormChoiceField,
  FormSwitchRow,
  FormTextField,
  IntegerField,
  MoneyField,
} from '../../components/index.js';
import { MAX_ROOM_PHOTOS } from '../../domain/limits.js';
import { parseMoneyInput } from '../../domain/money.js';
import { calculatePlatformFee } from '../../domain/pricing.js';
import { AMENITY_IDS, BOOKING_MODES } from '../../domain/rooms.js';
import { PhotoListField } from '../photos/index.js';
import { BlockedDatesField } from './BlockedDatesField.js';
import { WeeklyHoursField } from './WeeklyHoursField.js';

function BasicsFields({ form, onUploadingChange }) {
  const { t } = useTranslation('rooms');
  return (
    <>
      <FormTextField
        form={form}
        name="title"
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
      />
      <IntegerField
        form={form}
        name="capacity"
        label={t('editor.capacity')}
        hint={t('editor.capacityHint')}
      />
      <PhotoListField
        form={form}
        name="photos"
        max={MAX_ROOM_PHOTOS}
        label={t('editor.photos')}
        onUploadingChange={onUploadingChange}
      />
    </>
  );
}

function AmenityFields({ form }) {
  const { t } = useTranslation('rooms');
  return (
    <>
      <FormChoiceField
        form={form}
        name="amenities"
        label={t('editor.amenities')}
        options={AMENITY_IDS.map((value) => ({ value, label: t(`amenities.${value}`) }))}
        multiple
        optional
      />
      <FormTextField
        form={form}
        name="houseRules"
        label={t('editor.houseRules')}
        hint={t('editor.houseRulesHint')}
        multiline
        optional
      />
    </>
  );
}

function HoursFields({ form }) {
  return (
    <>
      <WeeklyHoursField form={form} />
      <BlockedDatesField form={form} />
    </>
  );
}

function PriceFields({ form, isVerified }) {
  const { t } = useTranslation('rooms');
  const priceCents = parseMoneyInput(form.values.hourlyPriceCents);
  const canList = isVerified || form.initialValues.active;
  return (
    <>
      <MoneyField
        form={form}
        name="hourlyPriceCents"
        label={t('editor.hourlyPrice')}
        hint={
          priceCents
            ? t('editor.netHint', { netCents: priceCents - calculatePlatformFee(priceCents) })
            : t('editor.priceHint')
        }
      />
      <FormChoiceField
        form={form}
        name="bookingMode"
        label={t('editor.bookingMode')}
        variant="rows"
        options={BOOKING_MODES.map((value) => ({
          value,
          label: t(`bookingModes.${value}.label`),
          description: t(`bookingModes.${value}.description`),
        }))}
      />
      <FormSwitchRow
        form={form}
        name="active"
        title={t('editor.active')}
        subtitle={t(canList ? 'editor.activeHint' : 'editor.activeUnverified')}
        disabled={!canList}
        divider={false}
      />
    </>
  );
}

const COMPONENTS_BY_STEP = {
  basics: BasicsFields,
  amenities: AmenityFields,
  hours: HoursFields,
  price: PriceFields,
};

export function RoomStepFields({ stepName, ...fieldProps }) {
  const Fields = COMPONENTS_BY_STEP[stepName];
  return <Fields {...fieldProps} />;
}
