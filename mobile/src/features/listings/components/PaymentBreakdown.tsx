import {ThemedText} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import {i18n} from '@shared/i18n';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatPrice} from '../utils/formatListing';
import {PAYMENT_PARTS, type MonthlyPayment} from '../utils/mortgagePayment';
import {FactRow} from './FactRow';

function formatAmount(amount: number | undefined): string {
  return amount === undefined
    ? i18n.t('listings.mortgage.noTotal')
    : formatPrice(amount);
}

interface PaymentBreakdownProps {
  payment: MonthlyPayment | null;
}

interface PaymentTotalProps extends PaymentBreakdownProps {
  hasError: boolean;
}

/** Keeps its height without a payment, so that the fields below stay in position while the user types. */
export function PaymentTotal({
  payment,
  hasError,
}: PaymentTotalProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View accessible aria-live="polite">
      <ThemedText variant="display">{formatAmount(payment?.total)}</ThemedText>
      <ThemedText variant="detail" color="textMuted">
        {t(hasError ? 'listings.mortgage.invalid' : 'listings.mortgage.total')}
      </ThemedText>
    </View>
  );
}

export function PaymentBreakdown({payment}: PaymentBreakdownProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.column}>
      <View style={styles.bar}>
        {payment &&
          PAYMENT_PARTS.map(part => (
            <View
              key={part}
              style={[styles[part], {flexGrow: payment[part]}]}
            />
          ))}
      </View>
      {PAYMENT_PARTS.map(part => (
        <FactRow
          key={part}
          leading={<View style={[styles.dot, styles[part]]} />}
          label={t(`listings.mortgage.part.${part}`)}
          value={formatAmount(payment?.[part])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: space.sm},
  bar: {
    flexDirection: 'row',
    height: space.md,
    marginVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.border,
  },
  dot: {width: 10, height: 10, borderRadius: radius.pill},
  principalAndInterest: {backgroundColor: palette.primary},
  tax: {backgroundColor: palette.successFill},
  insurance: {backgroundColor: palette.warningFill},
  hoa: {backgroundColor: palette.textMuted},
});
