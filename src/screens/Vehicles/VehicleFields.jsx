import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import {
  FieldError,
  NoteField,
  NumberField,
  TextField,
} from '../../components/common/FormField';

export function VehicleFields({ form }) {
  return (
    <FormProvider {...form}>
      <View>
        <TextField
          name="name"
          label="Name"

          nextName="batteryKwh"
          autoCorrect={false}
        />
        <FieldError name="name" />
      </View>
      <View>
        <NumberField
          name="batteryKwh"
          label="Usable battery (optional)"
          unit="kWh"
        />
        <FieldError name="batteryKwh" />
      </View>
      <NoteField />
    </FormProvider>
  );
}
