import type {Listing} from '@porchnote/contracts';
import {Card, TextField} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {describeFieldError} from '@shared/utils/describeError';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  applyMortgageEdit,
  estimateMortgage,
  type MortgageEdits,
  type MortgageFieldName,
} from '../utils/mortgageForm';
import {PaymentBreakdown} from './PaymentBreakdown';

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
  const {fields, payment} = estimateMortgage(listing, edits);

  return (
    <Card title={t('listings.mortgage.title')}>
      <PaymentBreakdown payment={payment} />
      <View style={styles.grid}>
        {FIELD_NAMES.map(name => (
          <TextField
            key={name}
            label={t(`listings.mortgage.field.${name}`)}
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            value={fields[name].text}
            errorMessage={
              fields[name].errorCode &&
              describeFieldError(fields[name].errorCode)
            }
            onChangeText={text =>
              setEdits(applyMortgageEdit(edits, name, text))
            }
            style={styles.field}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    marginTop: space.sm,
  },
  field: {flexGrow: 1, width: '40%'},
});
