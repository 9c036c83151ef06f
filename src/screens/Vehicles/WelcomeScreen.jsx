import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { BrandMark } from '../../components/common/BrandMark';
import { Button } from '../../components/common/Button';
import { Glyph } from '../../components/common/Glyph';
import { SaveErrorNotice } from '../../components/common/Notice';
import { Fill, Row } from '../../components/common/Row';
import { HeroCaption, Typography } from '../../components/common/Typography';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { addVehicle } from '../../store/thunks/vehicles';
import { useVehicleForm } from './useVehicleForm';
import { VehicleFields } from './VehicleFields';

function Introduction() {
  return (
    <View style={styles.introduction}>
      <Row gap={10}>
        <BrandMark size={44} />
        <Typography variant="heading" color="onHero">
          Kilotally
        </Typography>
      </Row>
      <Typography variant="display" color="onHero" maxFontSizeMultiplier={1.2}>
        Know what your EV really costs, and how far it really goes.
      </Typography>
      <Row>
        <Glyph icon="shield-check" size={18} color="onHeroSecondary" />
        <Fill>
          <HeroCaption>No sign-in. Your data stays on this phone.</HeroCaption>
        </Fill>
      </Row>
    </View>
  );
}

export function WelcomeScreen({ navigation }) {
  const dispatch = useDispatch();
  const { form, saveTask } = useVehicleForm(null, fields =>
    dispatch(addVehicle(fields)),
  );
  return (
    <HeroScreen
      hero={<Introduction />}
      footer={
        <>
          <SaveErrorNotice error={saveTask.error} />
          <Button
            label="Save vehicle"
            isBusy={saveTask.isRunning}
            onPress={saveTask.run}
          />
          <Button
            variant="text"
            label="Restore from a backup"
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <Typography variant="heading" role="heading" style={styles.title}>
        Add vehicle
      </Typography>
      <VehicleFields form={form} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 20, paddingTop: 32, paddingBottom: 10 },
  title: { marginTop: 6, marginBottom: -4 },
});
