import CreditCard from 'lucide-react-native/icons/credit-card';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  ActivityIndicator,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import {
  colors,
  fonts,
  opacities,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../src/theme/index.js';

const TEST_CARDS = [
  { outcome: 'success', label: 'Working card', number: 'Visa •••• 4242' },
  { outcome: 'card-declined', label: 'Declined card', number: 'Visa •••• 0002' },
  { outcome: 'insufficient-funds', label: 'Insufficient funds', number: 'Visa •••• 9995' },
];
const euroFormat = new Intl.NumberFormat('en', { style: 'currency', currency: 'EUR' });

function Overlay({ onRequestClose, children }) {
  // iOS cannot present a Modal from the root while a modal screen is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

function CardOption({ card, isSelected, onSelect }) {
  return (
    <Pressable
      role="radio"
      aria-label={card.label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <CreditCard color={colors.text} size={24} strokeWidth={sizes.iconStroke} />
      <View style={styles.flexible}>
        <Text style={styles.cardLabel}>{card.label}</Text>
        <Text style={styles.supporting}>{card.number}</Text>
      </View>
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
    </Pressable>
  );
}

export function FakePaymentSheet({ amountCents, onPay, onCancel }) {
  const [outcome, setOutcome] = useState('success');
  const [isPaying, setIsPaying] = useState(false);
  const payLabel = `Pay ${euroFormat.format(amountCents / 100)} now`;

  function handlePay() {
    setIsPaying(true);
    onPay(outcome);
  }

  return (
    <Overlay onRequestClose={() => !isPaying && onCancel()}>
      <View style={styles.scrim}>
        <View style={styles.sheet}>
          <View style={styles.header}>
            <View style={styles.flexible}>
              <Text style={styles.title}>Choose a card</Text>
              <Text style={styles.supporting}>Test mode. No money is charged.</Text>
            </View>
            <Pressable
              role="button"
              aria-label="Cancel payment"
              disabled={isPaying}
              onPress={onCancel}
              style={({ pressed }) => [styles.closeButton, pressed && styles.pressed]}
            >
              <X color={colors.text} size={sizes.icon} strokeWidth={sizes.iconStroke} />
            </Pressable>
          </View>
          {TEST_CARDS.map((card) => (
            <CardOption
              key={card.outcome}
              card={card}
              isSelected={card.outcome === outcome}
              onSelect={() => setOutcome(card.outcome)}
            />
          ))}
          <Pressable
            role="button"
            aria-label={payLabel}
            disabled={isPaying}
            onPress={handlePay}
            style={({ pressed }) => [styles.payButton, pressed && styles.pressed]}
          >
            {isPaying ? (
              <ActivityIndicator color={colors.onPrimary} />
            ) : (
              <Text style={styles.payLabel}>{payLabel}</Text>
            )}
          </Pressable>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    gap: spacing.sm,
    padding: spacing.screen,
    paddingBottom: spacing.huge,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm },
  flexible: { flex: 1 },
  title: { ...typography.section, color: colors.text },
  supporting: { ...typography.supporting, color: colors.textMuted },
  closeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  cardLabel: { ...typography.rowTitle, color: colors.text },
  radio: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.primary },
  payButton: {
    height: sizes.control,
    marginTop: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
  payLabel: { color: colors.onPrimary, fontFamily: fonts.sansSemiBold, fontSize: 17 },
  pressed: { opacity: opacities.pressed },
});
