import {ThemedText} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatPrice} from '../utils/formatListing';
import {PAYMENT_PARTS, type MonthlyPayment} from '../utils/mortgagePayment';
import {FactRow} from './FactRow';

interface PaymentBreakdownProps {
  payment: MonthlyPayment | null;
}

/** Keeps its height without a payment, so that the fields below stay in position while the user types. */
export function PaymentBreakdown({payment}: PaymentBreakdownProps): ReactNode {
  const {t} = useTranslation();

  function formatPart(part: keyof MonthlyPayment): string {
    return payment
      ? formatPrice(payment[part])
      : t('listings.mortgage.noTotal');
  }

  return (
    <View style={styles.column}>
      <View accessible aria-live="polite">
        <ThemedText variant="display">{formatPart('total')}</ThemedText>
        <ThemedText variant="detail" color="textMuted">
          {t(payment ? 'listings.mortgage.total' : 'listings.mortgage.invalid')}
        </ThemedText>
      </View>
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
          value={formatPart(part)}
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
