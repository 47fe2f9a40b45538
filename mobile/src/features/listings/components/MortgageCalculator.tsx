import type {Listing} from '@porchnote/contracts';
import {Card, TextField} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {describeFieldError} from '@shared/utils/describeError';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  applyMortgageEdit,
  canCompleteField,
  estimateMortgage,
  type MortgageEdits,
  type MortgageFieldName,
} from '../utils/mortgageForm';
import {PaymentBreakdown, PaymentTotal} from './PaymentBreakdown';

const FIELD_NAMES: MortgageFieldName[] = [
  'price',
  'rate',
  'downPercent',
  'downAmount',
  'term',
  'tax',
  'insurance',
  'hoa',
];

interface MortgageCalculatorProps {
  listing: Listing;
}

export function MortgageCalculator({
  listing,
}: MortgageCalculatorProps): ReactNode {
  const {t} = useTranslation();
  const [edits, setEdits] = useState<MortgageEdits>({});
  const [focusedName, setFocusedName] = useState<MortgageFieldName>();
  const {fields, payment} = estimateMortgage(listing, edits);

  function getErrorMessage(name: MortgageFieldName): string | undefined {
    const {errorCode} = fields[name];
    const isHalfTyped =
      name === focusedName && canCompleteField(listing, edits, name);
    return errorCode && !isHalfTyped
      ? describeFieldError(errorCode)
      : undefined;
  }

  return (
    <Card title={t('listings.mortgage.title')}>
      <PaymentTotal
        payment={payment}
        hasError={FIELD_NAMES.some(getErrorMessage)}
      />
      <View style={styles.grid}>
        {FIELD_NAMES.map(name => (
          <TextField
            key={name}
            label={t(`listings.mortgage.field.${name}`)}
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            value={fields[name].text}
            errorMessage={getErrorMessage(name)}
            onFocus={() => setFocusedName(name)}
            onBlur={() => setFocusedName(undefined)}
            onChangeText={text =>
              setEdits(applyMortgageEdit(edits, name, text))
            }
            style={styles.field}
          />
        ))}
      </View>
      <PaymentBreakdown payment={payment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
  },
  field: {flexGrow: 1, width: '40%'},
});
