import { useNavigation } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/common/Button';
import {
  FieldError,
  FieldHint,
  NumberField,
} from '../../components/common/FormField';
import { WarningNotice } from '../../components/common/Notice';
import { getDistanceWarning } from '../../domain/chargeWarnings';
import { formatDate } from '../../domain/dates';
import { formatOdometer } from '../../domain/format';
import { computeDistanceKm } from '../../domain/records';

function describePreviousReading(previousRecord, distanceKm) {
  if (!previousRecord) {
    return "The total on your car's dashboard";
  }
  const reading = `Last: ${formatOdometer(previousRecord.odometerKm)} km`;
  return distanceKm === null
    ? reading
    : `${reading} · ${formatOdometer(distanceKm)} km driven`;
}

function ConflictLink({ record }) {
  const navigation = useNavigation();
  return (
    <View style={styles.conflict}>
      <LinkButton
        icon="pencil-outline"
        label={`Check the charge of ${formatDate(record.chargedAt)}`}
        // Pushed, so that this form keeps its values underneath.
        onPress={() => navigation.push('Charge', { recordId: record.id })}
      />
    </View>
  );
}

export function OdometerField({
  draft,
  previousRecord,
  conflictingRecord,
  autoFocus,
}) {
  const hasError = Boolean(useFormContext().formState.errors.odometerKm);
  const hasDistance =
    previousRecord !== null && draft.odometerKm !== null && !conflictingRecord;
  const distanceKm = hasDistance
    ? computeDistanceKm(previousRecord, draft)
    : null;

  return (
    <>
      <View>
        <NumberField
          name="odometerKm"
          label="Odometer"
          unit="km"
          nextName="energyKwh"
          autoFocus={autoFocus}
        />
        <FieldError name="odometerKm" />
        {hasError && conflictingRecord && (
          <ConflictLink record={conflictingRecord} />
        )}
        {!hasError && (
          <FieldHint>
            {describePreviousReading(previousRecord, distanceKm)}
          </FieldHint>
        )}
      </View>
      {hasDistance && (
        <WarningNotice message={getDistanceWarning(distanceKm)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  conflict: { marginBottom: -10, paddingHorizontal: 12 },
});
